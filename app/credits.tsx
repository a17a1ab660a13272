import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Screen } from "@/components/ui/screen";

const SECTIONS = [
  { title: "dataSection", credits: ["map", "elevation"] },
  {
    title: "softwareSection",
    credits: ["mapSoftware", "appSoftware", "icons"],
  },
] as const;

export default function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen kind="stack" title={t("account.credits.title")}>
      {SECTIONS.map(({ title, credits }) => (
        <ListSection key={title} title={t(`account.credits.${title}`)}>
          {credits.map((credit) => (
            <ListRow
              key={credit}
              label={t(`account.credits.${credit}`)}
              hint={t(`account.credits.${credit}Hint`)}
            />
          ))}
        </ListSection>
      ))}
    </Screen>
  );
}
