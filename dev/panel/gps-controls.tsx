import type { RegionSummary } from "@roundway/core/schemas/region";
import { formatDuration } from "@roundway/core/units/duration";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { useClockTime } from "@/hooks/use-clock-time";
import { showToast } from "@/lib/feedback/toast";
import type { DevEnvironment } from "../dev-environment";
import type {
  GpsControls as Controls,
  SimulatedGps,
} from "../fakes/simulated-gps";
import { PanelButton } from "./panel-button";
import { PanelRow } from "./panel-row";

type Preset = [label: string, controls: Partial<Controls>];

const PRESET_ROWS: Record<string, Preset[]> = {
  Athlete: [
    ["Follow", { motion: "follow" }],
    ["Leave route", { motion: "leave" }],
    ["Jump 50 m", { motion: "jump" }],
    ["Stand", { motion: "stop" }],
  ],
  "Speed-up": [1, 5, 20, 60].map((speedUp) => [`${speedUp}×`, { speedUp }]),
  "Min/km": [150, 270, 360, 720, null].map((paceSecPerKm) => [
    paceSecPerKm ? formatDuration(paceSecPerKm) : "Natural",
    { paceSecPerKm },
  ]),
  Signal: [
    ["Good", { hasSignal: true }],
    ["Lost", { hasSignal: false }],
  ],
  Access: [
    ["Granted", { accessLevel: "always", isPrecise: true }],
    ["Approximate", { accessLevel: "always", isPrecise: false }],
    ["Denied", { accessLevel: "denied" }],
    ["Unasked", { accessLevel: "undetermined", isPrecise: true }],
  ],
};

function PresetButton({
  gps,
  preset: [label, controls],
}: {
  gps: SimulatedGps;
  preset: Preset;
}): ReactNode {
  const queryClient = useQueryClient();
  const isActive = useStore(gps.store, (state) =>
    Object.entries(controls).every(
      ([name, value]) => state[name as keyof Controls] === value,
    ),
  );
  function applyPreset(): void {
    gps.setControls(controls);
    // On a phone, the return from the system settings causes this query to run again.
    void queryClient.invalidateQueries({ queryKey: ["location-access"] });
  }
  return (
    <PanelButton label={label} isActive={isActive} onPress={applyPreset} />
  );
}

export function GpsControls({ gps, runtime }: DevEnvironment): ReactNode {
  const { data } = useQuery({
    queryKey: ["dev-regions"],
    queryFn: () =>
      runtime.publicApi.requestJson<{ regions: RegionSummary[] }>(
        "GET",
        "/regions",
      ),
  });
  return (
    <>
      {Object.entries(PRESET_ROWS).map(([label, presets]) => (
        <PanelRow key={label} label={label}>
          {presets.map((preset) => (
            <PresetButton key={preset[0]} gps={gps} preset={preset} />
          ))}
        </PanelRow>
      ))}
      <PanelRow label="Position">
        <PresetButton
          gps={gps}
          preset={["This browser", { source: "browser" }]}
        />
        {data?.regions.map(({ id, name, start }) => (
          <PanelButton
            key={id}
            label={name}
            onPress={() => {
              gps.setControls({ source: "simulation" });
              gps.setPosition(start);
            }}
          />
        ))}
      </PanelRow>
    </>
  );
}

export function ClockControls({ clock, runtime }: DevEnvironment): ReactNode {
  const nowMs = useClockTime(500);
  function changeTime(timeMs: number): void {
    if (
      runtime.session.store.getState().account?.workout.store.getState().state
    )
      showToast({ message: "Finish the workout before changing the clock." });
    else clock.setTime(timeMs);
  }
  return (
    <PanelRow
      label={new Date(nowMs).toLocaleString("en-GB", {
        weekday: "short",
        hour: "2-digit",
        minute: "2-digit",
      })}
    >
      {[1, 24].map((hourCount) => (
        <PanelButton
          key={hourCount}
          label={`+${hourCount} h`}
          onPress={() => changeTime(clock.getTimeMs() + hourCount * 3_600_000)}
        />
      ))}
      <PanelButton label="Real time" onPress={() => changeTime(Date.now())} />
    </PanelRow>
  );
}
