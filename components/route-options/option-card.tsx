import type { Route } from "@roundway/core/schemas/route";
import { memo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { ElevationSparkline } from "@/components/charts/elevation-sparkline";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Metric } from "@/components/ui/metric";
import { Touchable } from "@/components/ui/touchable";
import { RADIUS, SPACING } from "@/constants/layout";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useRouteStats } from "@/hooks/use-routes";
import type { RouteBadge } from "@/lib/routes/badges";
import { getCompositionText } from "@/lib/routes/route-stats";

const STAT_COUNT = 4;
const SPARKLINE_HEIGHT = 36;
const MIN_REGULAR_WINDOW_WIDTH = 360;
const BADGE_ICONS: Record<RouteBadge, IconName> = {
  flattest: "arrow-collapse-vertical",
  hilliest: "image-filter-hdr",
  greenest: "leaf",
  fewestTurns: "arrow-up-bold",
};

export function OptionNumber({ index }: { index: number }): ReactNode {
  const { routeColors } = useAppTheme();
  return (
    <View style={[styles.number, { backgroundColor: routeColors[index] }]}>
      <AppText
        variant="label"
        color="onAccent"
        allowFontScaling={false}
        style={styles.numeral}
      >
        {index + 1}
      </AppText>
    </View>
  );
}

interface OptionCardProps {
  route: Route;
  index: number;
  badges: readonly RouteBadge[];
  /** The height range that all options' sparklines share. */
  elevationSpanM: number;
  isSelected: boolean;
  onOpen(index: number): void;
  /** Called when the pointer or the keyboard focus enters the card. */
  onHighlight?(index: number): void;
}

export const OptionCard = memo(function OptionCard({
  route,
  index,
  badges,
  elevationSpanM,
  isSelected,
  onOpen,
  onHighlight,
}: OptionCardProps): ReactNode {
  const { t } = useTranslation();
  const color = useAppTheme().routeColors[index];
  const stats = useRouteStats(route).slice(0, STAT_COUNT);
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const [width, setWidth] = useState(0);
  const description = [
    t("routes.options.option", { number: index + 1 }),
    route.name,
    ...stats.map(({ label, quantity }) => `${label} ${quantity.text}`),
    ...badges.map((badge) => t(`routes.options.badge.${badge}`)),
  ].join(", ");
  return (
    <View style={styles.frame}>
      <Card isFlush style={[styles.card, isSelected && { borderColor: color }]}>
        <Touchable
          aria-label={description}
          onPress={() => onOpen(index)}
          onHoverIn={() => onHighlight?.(index)}
          onFocus={() => onHighlight?.(index)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.content}
        >
          <View style={styles.heading}>
            <OptionNumber index={index} />
            <View style={styles.name}>
              <AppText variant="header" numberOfLines={1}>
                {route.name}
              </AppText>
              {route.composition && (
                <AppText variant="caption" color="mutedText" numberOfLines={1}>
                  {getCompositionText(route.composition)}
                </AppText>
              )}
            </View>
            <Icon name="chevron-right" color="mutedText" />
          </View>
          <View style={styles.stats}>
            {stats.map((stat) => (
              <Metric
                key={stat.label}
                {...stat}
                variant={isNarrow ? "label" : "header"}
              />
            ))}
          </View>
          <View style={styles.profile}>
            <ElevationSparkline
              elevations={route.elevations}
              color={color}
              width={width}
              height={SPARKLINE_HEIGHT}
              minSpanM={elevationSpanM}
            />
          </View>
        </Touchable>
      </Card>
      <View aria-hidden style={styles.badges}>
        {badges.map((badge) => (
          <Badge
            key={badge}
            icon={BADGE_ICONS[badge]}
            label={t(`routes.options.badge.${badge}`)}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  // The badges lie across the card's top edge.
  frame: { flexGrow: 1, paddingTop: SPACING.md },
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
  },
  name: { flex: 1 },
  number: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  numeral: { fontWeight: "800" },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACING.xs,
    paddingHorizontal: SPACING.md,
  },
  profile: { height: SPARKLINE_HEIGHT },
  badges: {
    position: "absolute",
    top: 0,
    right: SPACING.sm,
    pointerEvents: "none",
    flexDirection: "row",
    gap: SPACING.xs,
  },
});
