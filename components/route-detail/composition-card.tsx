import { WAY_TYPES, type RouteComposition } from "@roundway/core/schemas/route";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Legend } from "@/components/charts/legend";
import { AppText } from "@/components/ui/app-text";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { SURFACE_COLORS, WAY_TYPE_COLORS } from "@/constants/chart-colors";
import { RADIUS, SPACING } from "@/constants/layout";
import { formatShare } from "@/lib/routes/route-stats";

export function CompositionCard({
  composition: { unpavedShare, litShare, wayTypeShares },
}: {
  composition: RouteComposition;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <ShareBar
        title={t("routes.detail.surface")}
        parts={[
          {
            label: t("routes.detail.paved"),
            color: SURFACE_COLORS.paved,
            share: 1 - unpavedShare,
          },
          {
            label: t("routes.detail.unpaved"),
            color: SURFACE_COLORS.unpaved,
            share: unpavedShare,
          },
        ]}
      />
      <ShareBar
        title={t("routes.detail.wayTypes")}
        accessory={
          litShare > 0 && (
            <Badge
              icon="lightbulb-on-outline"
              label={t("routes.detail.lit", {
                share: formatShare(litShare).text,
              })}
            />
          )
        }
        parts={WAY_TYPES.map((wayType) => ({
          label: t(`routes.detail.wayType.${wayType}`),
          color: WAY_TYPE_COLORS[wayType],
          share: wayTypeShares[wayType],
        }))}
      />
    </Card>
  );
}

interface ShareBarProps {
  title: string;
  accessory?: ReactNode;
  parts: { label: string; color: string; share: number }[];
}

function ShareBar({ title, accessory, parts }: ShareBarProps): ReactNode {
  const presentParts = parts.filter(({ share }) => share > 0);
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <AppText role="heading" variant="header">
          {title}
        </AppText>
        {accessory}
      </View>
      <View style={styles.bar}>
        {presentParts.map(({ label, color, share }) => (
          <View
            key={label}
            style={[
              styles.part,
              { flexGrow: 100 * share, backgroundColor: color },
            ]}
          />
        ))}
      </View>
      <Legend
        entries={presentParts.map(({ label, color, share }) => ({
          label: `${label} ${formatShare(share).text}`,
          color,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gutter, padding: SPACING.md },
  section: { gap: SPACING.sm },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
  bar: {
    flexDirection: "row",
    gap: 2,
    height: 10,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  part: { flexBasis: 2 },
});
