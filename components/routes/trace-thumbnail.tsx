import { decodePolyline } from "@roundway/core/geo/polyline";
import type { ActivityType } from "@roundway/core/schemas/fields";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TraceDrawing } from "@/components/charts/trace-drawing";
import { ACTIVITY_ICONS, Icon } from "@/components/ui/icon";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";

interface TraceThumbnailProps {
  /** Without a polyline the thumbnail shows the icon of `activity`. */
  polyline: string | null;
  activity: ActivityType;
  size?: number;
}

export const TraceThumbnail = memo(function TraceThumbnail({
  polyline,
  activity,
  size = 64,
}: TraceThumbnailProps): ReactNode {
  const backgroundColor = usePalette().insetSurface;
  return (
    <View
      style={[styles.frame, { width: size, height: size, backgroundColor }]}
    >
      {polyline ? (
        <TraceDrawing
          lines={[decodePolyline(polyline)]}
          width={size}
          height={size}
          strokeWidth={2}
        />
      ) : (
        <Icon name={ACTIVITY_ICONS[activity]} size={size / 2} color="accent" />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.button,
  },
});
