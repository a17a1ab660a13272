import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PlanAddButton } from "@/components/schedule/plan-add-button";
import { SectionLayout } from "@/components/shell/section-layout";

export default function PlanLayout(): ReactNode {
  const { t } = useTranslation();
  return (
    <SectionLayout
      title={t("common.tabs.plan")}
      headerActions={<PlanAddButton />}
      sections={t("training.sections.plan", { returnObjects: true })}
    />
  );
}
