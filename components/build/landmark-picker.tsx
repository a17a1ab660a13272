import type { LatLng } from "@roundway/core/geo/coordinates";
import type { Place } from "@roundway/core/schemas/place";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon } from "@/components/ui/icon";
import { Sheet } from "@/components/ui/sheet";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useBuildDraft } from "@/hooks/use-build-draft";
import { PLACE_ICONS, PlaceSearch } from "./place-search";

/** Looks like a search box, and shows the chosen landmark. */
export function LandmarkButton({ onPress }: { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const [{ landmark }] = useBuildDraft();
  return (
    <Touchable
      aria-label={
        landmark
          ? t("build.landmark.chosen", { name: landmark.name })
          : undefined
      }
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: palette.surface, borderColor: palette.border },
      ]}
    >
      <Icon
        name={landmark ? PLACE_ICONS[landmark.kind] : "magnify"}
        color={landmark ? "accent" : "mutedText"}
      />
      <AppText
        variant={landmark ? "row" : "body"}
        color={landmark ? "text" : "mutedText"}
        numberOfLines={1}
        style={styles.name}
      >
        {landmark?.name ?? t("build.landmark.search")}
      </AppText>
      {landmark && <Icon name="magnify" color="mutedText" />}
    </Touchable>
  );
}

export function LandmarkSheet({
  origin,
  onClose,
}: {
  origin: LatLng | null;
  onClose(): void;
}): ReactNode {
  const { t } = useTranslation();
  const [, updateDraft] = useBuildDraft();
  const selectLandmark = (landmark: Place): void => {
    updateDraft({ landmark });
    onClose();
  };
  return (
    <Sheet
      title={t("build.landmark.title")}
      onClose={onClose}
      hasAutoFocusInput
    >
      <PlaceSearch
        label={t("build.landmark.search")}
        origin={origin}
        onSelect={selectLandmark}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  name: { flex: 1 },
});
