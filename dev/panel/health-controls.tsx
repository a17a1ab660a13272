import type { ReactNode } from "react";
import { useStore } from "zustand";
import type { DevEnvironment } from "../dev-environment";
import { HEALTH_CONDITIONS } from "../fakes/fake-health-store";
import { PanelButton } from "./panel-button";
import { PanelRow } from "./panel-row";

const WORKOUT_COUNTS = [0, 12, 2500];

export function HealthControls({
  health,
  notifications,
}: DevEnvironment): ReactNode {
  const { condition, isWatchWorn, workouts } = useStore(health.store);
  const { promptAnswer } = useStore(notifications.store);
  const isRefusing = promptAnswer === "denied";
  return (
    <PanelRow label="Health">
      {HEALTH_CONDITIONS.map((value) => (
        <PanelButton
          key={value}
          label={value}
          isActive={value === condition}
          onPress={() => health.store.setState({ condition: value })}
        />
      ))}
      <PanelButton
        label="Watch worn"
        isActive={isWatchWorn}
        onPress={() => health.setWatchWorn(!isWatchWorn)}
      />
      {WORKOUT_COUNTS.map((count) => (
        <PanelButton
          key={count}
          label={`${count} workouts`}
          isActive={count === workouts.length}
          onPress={() => health.generateWorkouts(count)}
        />
      ))}
      <PanelButton
        label="Refuse notifications"
        isActive={isRefusing}
        onPress={() =>
          notifications.store.setState({
            access: "undetermined",
            promptAnswer: isRefusing ? "granted" : "denied",
          })
        }
      />
    </PanelRow>
  );
}
