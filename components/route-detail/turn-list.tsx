import type { Maneuver, Route } from "@roundway/core/schemas/route";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { getTurnIcon } from "@/components/workout/turn-icon";
import { useFormatter } from "@/hooks/use-account";
import { countTurns } from "@/lib/routes/route-stats";
import { getTurnText } from "@/lib/speech-text/turn-text";

const PREVIEW_TURN_COUNT = 5;

export function TurnList({
  route,
  onPress,
}: {
  route: Route;
  onPress(turn: Maneuver): void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const count = countTurns(route);
  const isComplete = isExpanded || count <= PREVIEW_TURN_COUNT;
  if (route.maneuvers.length === 0) return null;
  return (
    <>
      <ListSection title={t("routes.stat.turns")}>
        {route.maneuvers
          .slice(0, isComplete ? undefined : PREVIEW_TURN_COUNT)
          .map((turn, index) => (
            <ListRow
              key={index}
              icon={getTurnIcon(turn)}
              label={getTurnText(turn)}
              value={formatDistance(turn.distanceFromStartM).text}
              accessory={null}
              onPress={() => onPress(turn)}
            />
          ))}
      </ListSection>
      {!isComplete && (
        <Button
          variant="secondary"
          label={t("routes.detail.allTurns", { count })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
