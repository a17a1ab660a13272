import type { LatLng } from "@roundway/core/geo/coordinates";
import { createStore, type StoreApi } from "zustand/vanilla";
import { persist } from "zustand/middleware";
import type { LocationAccess, LocationService } from "@/lib/platform/location";

interface GpsState {
  position: LatLng | null;
  accessLevel: LocationAccess["level"];
}

export interface SimulatedGps {
  store: StoreApi<GpsState>;
  location: LocationService;
  setPosition(position: LatLng): void;
  setAccessLevel(accessLevel: LocationAccess["level"]): void;
}

export function createSimulatedGps(): SimulatedGps {
  const store = createStore(
    persist<GpsState>(() => ({ position: null, accessLevel: "undetermined" }), {
      name: "dev/gps",
    }),
  );
  const setAccessLevel: SimulatedGps["setAccessLevel"] = (accessLevel) =>
    void store.setState({ accessLevel });
  return {
    store,
    setAccessLevel,
    setPosition: (position) => void store.setState({ position }),
    location: {
      getAccess: async () => ({
        level: store.getState().accessLevel,
        isPrecise: true,
      }),
      requestForegroundAccess: async () => setAccessLevel("whileUsing"),
      requestBackgroundAccess: async () => setAccessLevel("always"),
      watchPosition(listener) {
        const reportFix = ({ position }: GpsState): void => {
          if (position)
            listener({
              ...position,
              timeMs: Date.now(),
              accuracyM: 5,
              altM: null,
              speedMps: 0,
              headingDeg: null,
            });
        };
        reportFix(store.getState());
        return store.subscribe(reportFix);
      },
    },
  };
}
