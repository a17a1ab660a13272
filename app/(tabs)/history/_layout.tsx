import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionLayout } from "@/components/shell/section-layout";

export default function HistoryLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionLayout
      title={t("common.tabs.history")}
      sections={t("training.sections.history", { returnObjects: true })}
    />
  );
}
