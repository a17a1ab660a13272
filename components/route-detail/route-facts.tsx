import type { Maneuver, Route } from "@roundway/core/schemas/route";
import { memo, useMemo, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { ElevationChart } from "@/components/charts/elevation-chart";
import { SavedRouteMenu } from "@/components/routes/saved-route-menu";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ACTIVITY_ICONS, IconTile } from "@/components/ui/icon";
import { Metric } from "@/components/ui/metric";
import { SPACING, TOUCH_TARGET_SIZE } from "@/constants/layout";
import { useRouteStats } from "@/hooks/use-routes";
import { getRouteElevationSamples } from "@/lib/charts/elevation-samples";
import { navigateBack } from "@/lib/navigation/navigate-back";
import { getRouteKindText } from "@/lib/routes/route-stats";
import { CompositionCard } from "./composition-card";
import { TurnList } from "./turn-list";

interface RouteFactsProps {
  route: Route;
  onProfileCursorChange(distanceM: number): void;
  onTurnPress(turn: Maneuver): void;
}

/** Memoised, because its parent renders on every fix and cursor move. */
export const RouteFacts = memo(function RouteFacts({
  route,
  onProfileCursorChange,
  onTurnPress,
}: RouteFactsProps): ReactNode {
  const stats = useRouteStats(route);
  const samples = useMemo(() => getRouteElevationSamples(route), [route]);
  return (
    <ScrollView style={styles.body} contentContainerStyle={styles.content}>
      <View style={styles.heading}>
        <IconTile name={ACTIVITY_ICONS[route.activity]} size={40} />
        <View style={styles.title}>
          <AppText role="heading" variant="section">
            {route.name}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {getRouteKindText(route)}
          </AppText>
        </View>
        {route.saved && (
          <SavedRouteMenu route={route} onDelete={navigateBack} />
        )}
      </View>
      <View style={styles.stats}>
        {stats.map((stat) => (
          <Metric key={stat.label} {...stat} style={styles.stat} />
        ))}
      </View>
      <Card style={styles.profile}>
        <ElevationChart
          key={route.polyline}
          samples={samples}
          onCursorChange={onProfileCursorChange}
        />
      </Card>
      {route.composition && <CompositionCard composition={route.composition} />}
      <TurnList route={route} onPress={onTurnPress} />
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  body: { marginTop: SPACING.gutter },
  content: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  title: { flex: 1 },
  stats: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm },
  stat: { minWidth: "33%", flexGrow: 1 },
  profile: { padding: SPACING.md },
});
