import type { Route } from "@roundway/core/schemas/route";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { SwipeToDelete } from "@/components/ui/swipe-to-delete";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { useTapHandlers } from "@/hooks/use-tap-handlers";
import { formatApproximateDuration } from "@/lib/i18n/formatter";
import { deleteRouteWithUndo } from "@/lib/routes/route-records";
import { SavedRouteMenu } from "./saved-route-menu";
import { TraceThumbnail } from "./trace-thumbnail";

export const SavedRouteCard = memo(function SavedRouteCard({
  route,
  durationSec,
}: {
  route: Route;
  durationSec: number;
}): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const { formatDistance, formatLength } = useFormatter();
  const tapHandlers = useTapHandlers(() =>
    router.navigate(`/route/${route.id}`),
  );
  const distance = formatDistance(route.actualKm * 1000).text;
  const details = t("routes.list.details", {
    climb: formatLength(route.climbM).text,
    duration: formatApproximateDuration(durationSec).text,
  });
  return (
    <SwipeToDelete onDelete={() => deleteRouteWithUndo(account, route)}>
      <Card isFlush style={styles.card}>
        <Touchable
          aria-label={[
            route.name,
            t(`common.activity.${route.activity}`),
            distance,
            details,
          ].join(", ")}
          {...tapHandlers}
          style={styles.summary}
        >
          <TraceThumbnail
            polyline={route.polyline}
            activity={route.activity}
            size={72}
          />
          <View style={styles.text}>
            <AppText variant="row" numberOfLines={2}>
              {route.name}
            </AppText>
            <View style={styles.distance}>
              <Icon
                name={ACTIVITY_ICONS[route.activity]}
                size={18}
                color="accent"
              />
              <AppText variant="section">{distance}</AppText>
            </View>
            <AppText variant="hint" color="mutedText">
              {details}
            </AppText>
          </View>
        </Touchable>
        <SavedRouteMenu route={route} />
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  summary: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    paddingRight: 0,
  },
  text: { flex: 1, gap: 2 },
  distance: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
});
