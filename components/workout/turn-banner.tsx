import type { Guidance } from "@roundway/core/navigation/guidance";
import { METERS_PER_LENGTH_UNIT } from "@roundway/core/units/conversion";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Icon, type IconName } from "@/components/ui/icon";
import { RADIUS, SPACING } from "@/constants/layout";
import { DARK_PALETTE } from "@/constants/palette";
import { useFormatter } from "@/hooks/use-account";
import type { Formatter } from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";
import { getTurnText } from "@/lib/speech-text/turn-text";
import { getTurnIcon } from "./turn-icon";

interface BannerContent {
  icon: IconName;
  title: string;
  detail: string;
}

const REJOIN_ICONS = {
  ahead: "arrow-up-thick",
  right: "arrow-right-thick",
  behind: "arrow-down-thick",
  left: "arrow-left-thick",
  unknown: "map-marker-path",
} satisfies Record<string, IconName>;

/** In metres or feet. */
const LENGTH_STEP = 10;
const MAX_LENGTH = 1000;
const MAX_FONT_SCALE = 1.4;

/** Rounds so that the number is readable in motion. */
function formatGuidanceDistance(
  distanceM: number,
  formatter: Formatter,
): string {
  const unitM = METERS_PER_LENGTH_UNIT[formatter.units];
  const length = LENGTH_STEP * Math.ceil(distanceM / unitM / LENGTH_STEP);
  return length < MAX_LENGTH
    ? formatter.formatLength(length * unitM).text
    : formatter.formatDistance(distanceM, 1).text;
}

function getBannerContent(
  { status, nextTurn, rejoin }: Guidance,
  formatter: Formatter,
): BannerContent {
  if (nextTurn) {
    return {
      icon: getTurnIcon(nextTurn.turn),
      title:
        nextTurn.distanceM > 0
          ? formatGuidanceDistance(nextTurn.distanceM, formatter)
          : i18n.t("workout.guidance.now"),
      detail: getTurnText(nextTurn.turn),
    };
  }
  if (status === "arrived" || status === "wrongWay") {
    return {
      icon: getTurnIcon({ action: status === "arrived" ? "arrive" : "uturn" }),
      title: i18n.t(`workout.guidance.${status}`),
      detail: i18n.t(`workout.guidance.${status}Hint`),
    };
  }
  const direction = rejoin?.relativeDirection ?? "unknown";
  return {
    icon: REJOIN_ICONS[direction],
    title: i18n.t(
      status === "offRoute"
        ? "workout.guidance.offRoute"
        : "workout.guidance.approaching",
    ),
    detail: rejoin
      ? i18n.t(`workout.guidance.rejoin.${direction}`, {
          distance: formatGuidanceDistance(rejoin.distanceM, formatter),
        })
      : i18n.t("workout.guidance.waiting"),
  };
}

export function TurnBanner({ guidance }: { guidance: Guidance }): ReactNode {
  const { t } = useTranslation();
  const { icon, title, detail } = getBannerContent(guidance, useFormatter());
  const isWarning =
    guidance.status === "offRoute" || guidance.status === "wrongWay";
  const thenTurn = guidance.nextTurn?.thenTurn;
  return (
    <View accessible testID="turn-banner" style={styles.banner}>
      <View style={[styles.iconBox, isWarning && styles.warningIconBox]}>
        <Icon name={icon} size={40} color="onAccent" />
      </View>
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant={guidance.nextTurn ? "title" : "section"}
            color={isWarning ? "warning" : "text"}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
          {thenTurn && (
            <View
              role="img"
              aria-label={`${t("workout.guidance.then")}: ${getTurnText(thenTurn)}`}
              style={styles.thenTurn}
            >
              <AppText
                variant="caption"
                color="mutedText"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {t("workout.guidance.then")}
              </AppText>
              <Icon name={getTurnIcon(thenTurn)} size={18} />
            </View>
          )}
        </View>
        <AppText
          variant="row"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: SPACING.md,
    padding: 10,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: DARK_PALETTE.divider,
    backgroundColor: DARK_PALETTE.background,
  },
  iconBox: {
    width: 60,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
    backgroundColor: DARK_PALETTE.accent,
  },
  warningIconBox: { backgroundColor: DARK_PALETTE.warning },
  text: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  title: { fontWeight: "800" },
  thenTurn: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_PALETTE.raisedSurface,
  },
});
