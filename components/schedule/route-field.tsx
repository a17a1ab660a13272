import type { ActivityType } from "@roundway/core/schemas/fields";
import type { Route } from "@roundway/core/schemas/route";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TraceThumbnail } from "@/components/routes/trace-thumbnail";
import { Field } from "@/components/ui/field";
import { ACTIVITY_ICONS } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { useRecords } from "@/hooks/use-records";

function RouteRow({
  route,
  ...props
}: {
  route: Route | null;
  accessory?: ReactNode;
  onPress(): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatLength } = useFormatter();
  return route ? (
    <ListRow
      {...props}
      icon={ACTIVITY_ICONS[route.activity]}
      label={route.name}
      hint={t("schedule.editor.routeFigures", {
        distance: formatDistance(route.actualKm * 1000).text,
        climb: formatLength(route.climbM).text,
      })}
    />
  ) : (
    <ListRow
      {...props}
      icon="map-marker-path"
      label={t("schedule.editor.noRoute")}
      hint={t("schedule.editor.noRouteHint")}
    />
  );
}

interface RouteFieldProps {
  /** Only this activity's routes are offered, since each was built on its own network. */
  activity: ActivityType;
  routeId: string | null;
  onChange(route: Route | null): void;
}

export function RouteField({
  activity,
  routeId,
  onChange,
}: RouteFieldProps): ReactNode {
  const { t } = useTranslation();
  const routes = useRecords(useAccount().routes)
    .filter((route) => route.activity === activity || route.id === routeId)
    .sort((a, b) => a.actualKm - b.actualKm);
  const [isOpen, setIsOpen] = useState(false);
  const selectRoute = (route: Route | null): void => {
    setIsOpen(false);
    onChange(route);
  };
  return (
    <Field label={t("schedule.editor.route")}>
      <ListSection>
        <RouteRow
          route={routes.find(({ id }) => id === routeId) ?? null}
          onPress={() => setIsOpen(true)}
        />
      </ListSection>
      {isOpen && (
        <Sheet
          title={t("schedule.editor.route")}
          onClose={() => setIsOpen(false)}
        >
          <ListSection
            footnote={
              routes.length === 0
                ? t("schedule.editor.noRoutesSaved")
                : undefined
            }
          >
            {[null, ...routes].map((route) => (
              <RouteRow
                key={route?.id ?? "none"}
                route={route}
                accessory={
                  route && (
                    <TraceThumbnail
                      polyline={route.polyline}
                      activity={route.activity}
                      size={48}
                    />
                  )
                }
                onPress={() => selectRoute(route)}
              />
            ))}
          </ListSection>
        </Sheet>
      )}
    </Field>
  );
}
