import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  AppState,
  Linking,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { MAP_COLORS } from "@/constants/map-colors";
import { useAccount } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { useServices } from "@/hooks/use-runtime";
import { MapBridge } from "@/lib/map/map-bridge";
import type { MapEvent } from "@/lib/map/map-messages";
import type {
  MapCamera,
  MapEventHandlers,
  MapInsets,
  MapLine,
  MapMarker,
} from "@/lib/map/map-scene";
import type { MapFrameHandle } from "@/lib/platform/map";

const CREDIT_URL = "https://www.openstreetmap.org/copyright";

export interface MapViewProps extends MapEventHandlers {
  accessibilityLabel: string;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  camera?: MapCamera | null;
  /** The camera and the credit stay clear of these edges. */
  insets?: Partial<MapInsets>;
  /** A map that is not interactive passes gestures on to the view around it. */
  isInteractive?: boolean;
  colorScheme?: keyof typeof MAP_COLORS;
  /** Replaces the default layout, `flex: 1`. */
  style?: StyleProp<ViewStyle>;
}

function dispatchMapEvent(event: MapEvent, handlers: MapEventHandlers): void {
  switch (event.type) {
    case "press":
      return event.lineId !== undefined && handlers.onLinePress
        ? handlers.onLinePress(event.lineId)
        : handlers.onPress?.(event.position);
    case "longPress":
      return handlers.onLongPress?.(event.position);
    case "markerPress":
      return handlers.onMarkerPress?.(event.markerId);
    case "markerDragEnd":
      return handlers.onMarkerDragEnd?.(event.markerId, event.position);
    case "userPan":
      return handlers.onUserPan?.();
    case "creditPress":
      return void Linking.openURL(CREDIT_URL);
  }
}

/** The map of every screen. Props are compared by value, so only changes reach the map page. */
export function MapView({
  accessibilityLabel,
  lines = [],
  markers = [],
  camera = null,
  insets: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  isInteractive = true,
  colorScheme,
  style = styles.fill,
  ...handlers
}: MapViewProps): ReactNode {
  const { t } = useTranslation();
  const { MapFrame, subscribeToForeground } = useServices();
  const { regions, tiles } = useAccount().map;
  const theme = useAppTheme();
  const colors = MAP_COLORS[colorScheme ?? (theme.dark ? "dark" : "light")];
  const frameRef = useRef<MapFrameHandle>(null);
  const [bridge] = useState(() => new MapBridge());
  const handleEvent = useEffectEvent((event: MapEvent) =>
    dispatchMapEvent(event, handlers),
  );

  useEffect(() => {
    bridge.connectHost({
      postMessage: (json) => frameRef.current?.postMessage(json),
      isInBackground: () => AppState.currentState === "background",
      loadTile: (address) => tiles.loadTile(address),
      onEvent: (event) => handleEvent(event),
    });
    return regions.subscribeToChanges(() => bridge.reloadTiles());
  }, [bridge, regions, tiles]);

  useEffect(
    () => subscribeToForeground(() => bridge.sendChanges()),
    [bridge, subscribeToForeground],
  );

  useEffect(() => {
    bridge.setState({
      settings: {
        colors,
        creditText: t("map.credit"),
        isInteractive,
        hasPressHandler: handlers.onPress !== undefined,
      },
      viewport: { camera, insets: { top, right, bottom, left } },
      lines,
      markers,
    });
  });

  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.blank },
        !isInteractive && styles.inert,
        style,
      ]}
    >
      <MapFrame
        ref={frameRef}
        title={accessibilityLabel}
        onMessage={(json) => bridge.receiveMessage(json)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: "hidden" },
  fill: { flex: 1 },
  inert: { pointerEvents: "none" },
});
