import { clamp } from "@roundway/core/math/numbers";
import type { RoutePreferences } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import { router } from "expo-router";
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useMemo,
  useRef,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useHasSidePanel } from "@/components/routes/map-screen";
import { AppText } from "@/components/ui/app-text";
import { Radio } from "@/components/ui/radio";
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from "@/constants/layout";
import { COMPACT_FONT_SCALE } from "@/constants/typography";
import { useFormatter } from "@/hooks/use-account";
import { useAppTheme } from "@/hooks/use-app-theme";
import { MIN_ELEVATION_SPAN_M } from "@/lib/charts/elevation-samples";
import { assignBadges } from "@/lib/routes/badges";
import { OptionCard, OptionNumber } from "./option-card";

/** The visible width of the next card, together with the gap before it. */
const CAROUSEL_MARGIN = SPACING.lg;

interface SelectionProps {
  selectedIndex: number;
  onSelect(index: number): void;
}

interface OptionListProps extends SelectionProps {
  routes: readonly Route[];
  hills: RoutePreferences["hills"];
}

/** The options' cards: a carousel under a row of numbers on a phone, and a column in a wide window. */
export function OptionList({
  routes,
  hills,
  ...selection
}: OptionListProps): ReactNode {
  const { selectedIndex, onSelect } = selection;
  const hasSidePanel = useHasSidePanel();
  const badgesByRoute = useMemo(
    () => assignBadges(routes, hills),
    [routes, hills],
  );
  const elevationSpanM = Math.max(
    MIN_ELEVATION_SPAN_M,
    ...routes.map(
      ({ elevations }) => Math.max(...elevations) - Math.min(...elevations),
    ),
  );
  const openOption = useCallback(
    (index: number) => {
      onSelect(index);
      router.navigate(`/route/${routes[index].id}`);
    },
    [routes, onSelect],
  );
  const cards = routes.map((route, index) => (
    <OptionCard
      key={index}
      route={route}
      index={index}
      badges={badgesByRoute[index]}
      elevationSpanM={elevationSpanM}
      isSelected={index === selectedIndex}
      onOpen={openOption}
      onHighlight={hasSidePanel ? onSelect : undefined}
    />
  ));
  if (hasSidePanel)
    return (
      <ScrollView contentContainerStyle={styles.column}>{cards}</ScrollView>
    );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.rows}
    >
      {routes.length > 1 && <OptionPicker routes={routes} {...selection} />}
      <Carousel cards={cards} {...selection} />
    </ScrollView>
  );
}

/** Selects an option without a swipe, and sets the options' climbs side by side. */
function OptionPicker({
  routes,
  selectedIndex,
  onSelect,
}: Omit<OptionListProps, "hills">): ReactNode {
  const { t } = useTranslation();
  const { palette, routeColors } = useAppTheme();
  const { formatLength } = useFormatter();
  return (
    <View
      role="radiogroup"
      aria-label={t("routes.options.label")}
      style={styles.picker}
    >
      {routes.map(({ climbM }, index) => {
        const isSelected = index === selectedIndex;
        const climb = formatLength(climbM).text;
        return (
          <Radio
            key={index}
            aria-label={t("routes.options.optionWithClimb", {
              number: index + 1,
              climb,
            })}
            isSelected={isSelected}
            onSelect={() => onSelect(index)}
            style={[
              styles.choice,
              isSelected && {
                backgroundColor: palette.surface,
                borderColor: routeColors[index],
              },
            ]}
          >
            <OptionNumber index={index} />
            <AppText
              variant="caption"
              color={isSelected ? "text" : "mutedText"}
              isCentered
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >{`↑${climb}`}</AppText>
          </Radio>
        );
      })}
    </View>
  );
}

function Carousel({
  cards,
  selectedIndex,
  onSelect,
}: SelectionProps & { cards: ReactNode[] }): ReactNode {
  const pageWidth =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - CAROUSEL_MARGIN;
  const scrollRef = useRef<ScrollView>(null);
  const visibleIndexRef = useRef(0);
  // The cards beyond the edge render after the first paint, so that the map starts sooner.
  const hasPainted = useDeferredValue(true, false);
  useEffect(() => {
    // An animated scroll would select each card that it passes.
    if (visibleIndexRef.current !== selectedIndex)
      scrollRef.current?.scrollTo({
        x: selectedIndex * pageWidth,
        animated: false,
      });
    visibleIndexRef.current = selectedIndex;
  }, [selectedIndex, pageWidth]);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      // Phones snap by `snapToInterval`, browsers by `pagingEnabled`.
      pagingEnabled={Platform.OS === "web"}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent: { contentOffset, layoutMeasurement } }) => {
        if (layoutMeasurement.width === 0) return;
        const visibleIndex = clamp(
          Math.round(contentOffset.x / pageWidth),
          0,
          cards.length - 1,
        );
        // `scrollTo` emits events too, and a late one would overwrite a newer `selectedIndex`.
        if (visibleIndex === visibleIndexRef.current) return;
        visibleIndexRef.current = visibleIndex;
        onSelect(visibleIndex);
      }}
      contentContainerStyle={styles.carousel}
    >
      {cards.map((card, index) => (
        <View key={index} style={[styles.page, { width: pageWidth }]}>
          {(hasPainted || index === selectedIndex) && card}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: SPACING.md },
  rows: { gap: SPACING.xs },
  picker: { flexDirection: "row", paddingHorizontal: SPACING.md },
  choice: {
    flex: 1,
    alignItems: "center",
    gap: 2,
    paddingTop: 5,
    paddingBottom: 3,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: "transparent",
  },
  carousel: { paddingRight: CAROUSEL_MARGIN },
  page: { flexGrow: 1, paddingLeft: SPACING.md },
});
