import type { ComponentProps, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "./round-button";

export function BackButton(
  props: Pick<ComponentProps<typeof RoundButton>, "onPress" | "variant">,
): ReactNode {
  const { t } = useTranslation();
  return <RoundButton {...props} icon="arrow-left" label={t("common.back")} />;
}
