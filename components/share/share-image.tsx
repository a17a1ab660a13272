import type { LatLng } from "@roundway/core/geo/coordinates";
import { useId, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, Text, View, type TextProps } from "react-native";
import { ThemeProvider } from "react-native-paper";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { ElevationSparkline } from "@/components/charts/elevation-sparkline";
import { TraceDrawing } from "@/components/charts/trace-drawing";
import { Icon, type IconName } from "@/components/ui/icon";
import { Logo } from "@/components/ui/logo";
import { DARK_PALETTE, type ColorName } from "@/constants/palette";
import { DARK_THEME } from "@/constants/theme";
import type { LabeledQuantity } from "@/lib/i18n/formatter";

export const SHARE_IMAGE_ASPECT_RATIO = 9 / 16;
/** Lengths in this file are points of an image of this width. */
const DESIGN_WIDTH = 360;
const MARGIN = 26;
const ARTWORK_HEIGHT = 296;
const PROFILE_HEIGHT = 40;
const MAX_LARGE_TITLE_LENGTH = 32;
const MAX_LARGE_STAT_LENGTH = 9;

export interface ShareImageContent {
  title: string;
  subtitle: string;
  icon: IconName;
  trace?: readonly (readonly LatLng[])[];
  /** Drawn in the dark theme when there is no trace. The default is `icon`. */
  artwork?(width: number, height: number): ReactNode;
  elevations?: readonly number[];
  stats: readonly LabeledQuantity[];
}

interface ShareImageProps {
  content: ShareImageContent;
  width: number;
  ref?: Ref<View>;
}

/** A portrait card that looks the same at any `width`, theme and system font size. */
export function ShareImage({
  content: {
    title,
    subtitle,
    icon,
    trace = [],
    artwork,
    elevations = [],
    stats,
  },
  width,
  ref,
}: ShareImageProps): ReactNode {
  const { t } = useTranslation();
  const scale = width / DESIGN_WIDTH;
  const height = width / SHARE_IMAGE_ASPECT_RATIO;
  const hasProfile = elevations.length > 1;
  const innerWidth = width - 2 * MARGIN * scale;
  const artworkHeight =
    (ARTWORK_HEIGHT - (hasProfile ? PROFILE_HEIGHT : 0)) * scale;
  return (
    <ThemeProvider theme={DARK_THEME}>
      <View
        ref={ref}
        collapsable={false}
        style={[
          styles.card,
          {
            width,
            height,
            paddingHorizontal: MARGIN * scale,
            paddingVertical: 32 * scale,
          },
        ]}
      >
        <Backdrop width={width} height={height} />
        <View style={{ gap: 4 * scale }}>
          <View style={[styles.row, { gap: 6 * scale }]}>
            <Icon name={icon} size={16 * scale} color="accent" />
            <ImageText size={13 * scale} color="accent">
              {subtitle}
            </ImageText>
          </View>
          <ImageText
            size={(title.length > MAX_LARGE_TITLE_LENGTH ? 16 : 25) * scale}
          >
            {title}
          </ImageText>
        </View>
        <View style={[styles.artwork, { height: artworkHeight }]}>
          {trace.length > 0 ? (
            <TraceDrawing
              lines={trace}
              width={innerWidth}
              height={artworkHeight}
              strokeWidth={3.2 * scale}
              hasGlow
            />
          ) : (
            (artwork?.(innerWidth, artworkHeight) ?? (
              <Icon name={icon} size={160 * scale} color="accent" />
            ))
          )}
        </View>
        {hasProfile && (
          <View>
            <ElevationSparkline
              elevations={elevations}
              color={DARK_PALETTE.accent}
              width={innerWidth}
              height={PROFILE_HEIGHT * scale}
              strokeWidth={1.2 * scale}
            />
          </View>
        )}
        <View style={[styles.stats, { rowGap: 12 * scale }]}>
          {stats.map(({ label, quantity }) => (
            <View key={label} style={styles.stat}>
              <ImageText
                size={
                  (quantity.text.length > MAX_LARGE_STAT_LENGTH ? 17 : 22) *
                  scale
                }
              >
                {quantity.value}
                <ImageText
                  size={11 * scale}
                  color="mutedText"
                >{` ${quantity.unit}`}</ImageText>
              </ImageText>
              <ImageText size={10.5 * scale} color="mutedText">
                {label}
              </ImageText>
            </View>
          ))}
        </View>
        <View style={[styles.row, { gap: 8 * scale }]}>
          <Logo size={24 * scale} />
          <ImageText size={15 * scale}>{t("common.appName")}</ImageText>
        </View>
      </View>
    </ThemeProvider>
  );
}

function Backdrop({
  width,
  height,
}: {
  width: number;
  height: number;
}): ReactNode {
  const gradientId = useId();
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height}>
        <Defs>
          <RadialGradient
            id={gradientId}
            gradientUnits="userSpaceOnUse"
            cx={width / 2}
            cy={0.42 * height}
            r={0.9 * width}
          >
            <Stop offset={0} stopColor={DARK_PALETTE.accentSurface} />
            <Stop offset={1} stopColor={DARK_PALETTE.insetSurface} />
          </RadialGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

function ImageText({
  size,
  color = "text",
  children,
}: Pick<TextProps, "children"> & {
  size: number;
  color?: ColorName;
}): ReactNode {
  return (
    <Text
      allowFontScaling={false}
      style={{
        fontSize: size,
        fontWeight: color === "text" ? "800" : "600",
        color: DARK_PALETTE[color],
      }}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: "space-between",
    backgroundColor: DARK_PALETTE.insetSurface,
  },
  row: { flexDirection: "row", alignItems: "center" },
  artwork: { alignItems: "center", justifyContent: "center" },
  stats: { flexDirection: "row", flexWrap: "wrap" },
  stat: { width: "33.3%", justifyContent: "flex-end" },
});
