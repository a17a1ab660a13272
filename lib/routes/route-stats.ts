import type { Route, RouteComposition } from "@roundway/core/schemas/route";
import {
  createQuantity,
  formatApproximateDuration,
  formatNumber,
  type Formatter,
  type LabeledQuantity,
  type Quantity,
} from "@/lib/i18n/formatter";
import { i18n } from "@/lib/i18n/i18n";

const MIN_WHOLE_SHARE = 0.01;

function createPercentage(value: string): Quantity {
  return { value, unit: "%", text: `${value}%` };
}

/** A small share, such as one flight of steps, does not round to nothing. */
export function formatShare(share: number): Quantity {
  return createPercentage(
    share > 0 && share < MIN_WHOLE_SHARE ? "<1" : formatNumber(100 * share),
  );
}

/** "51% green · 12% unpaved · 3% major roads" */
export function getCompositionText({
  greenShare,
  unpavedShare,
  wayTypeShares,
}: RouteComposition): string {
  const shares = [
    ["green", greenShare],
    ["unpaved", unpavedShare],
    ["majorRoad", wayTypeShares.majorRoad],
  ] as const;
  const parts = shares
    .filter(([, share]) => share >= MIN_WHOLE_SHARE)
    .map(([kind, share]) =>
      i18n.t(`routes.composition.${kind}`, { share: formatShare(share).text }),
    );
  return parts.join(" · ") || i18n.t("routes.composition.plain");
}

export function countTurns({ maneuvers }: Route): number {
  return maneuvers.filter(({ action }) => action !== "arrive").length;
}

/** "Run · Loop" */
export function getRouteKindText({ shape, activity }: Route): string {
  return i18n.t(`routes.kind.${shape}`, {
    activity: i18n.t(`common.activity.${activity}`),
  });
}

/** Returns six figures, of which an option's card shows the first four. */
export function getRouteStats(
  route: Route,
  durationSec: number,
  { formatDistance, formatLength }: Formatter,
): LabeledQuantity[] {
  return [
    {
      label: i18n.t("routes.stat.distance"),
      quantity: formatDistance(route.actualKm * 1000),
    },
    {
      label: i18n.t("routes.stat.climb"),
      quantity: formatLength(route.climbM),
    },
    {
      label: i18n.t("routes.stat.maxGrade"),
      quantity: createPercentage(formatNumber(route.maxGradePct, 1)),
    },
    {
      label: i18n.t("routes.stat.time"),
      quantity: formatApproximateDuration(durationSec),
    },
    {
      label: i18n.t("routes.stat.turns"),
      quantity: createQuantity(formatNumber(countTurns(route))),
    },
    route.composition
      ? {
          label: i18n.t("routes.stat.green"),
          quantity: formatShare(route.composition.greenShare),
        }
      : {
          label: i18n.t("routes.stat.highest"),
          quantity: formatLength(Math.max(...route.elevations)),
        },
  ];
}
