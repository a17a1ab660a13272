import { getDistanceM, type LatLng } from "@roundway/core/geo/coordinates";
import {
  MAX_PLACE_QUERY_LENGTH,
  type Place,
  type PlaceKind,
} from "@roundway/core/schemas/place";
import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { SearchField } from "@/components/routes/search-field";
import { AppText } from "@/components/ui/app-text";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { LoadingState } from "@/components/ui/loading-state";
import { Notice } from "@/components/ui/notice";
import { SPACING } from "@/constants/layout";
import { useAccount, useFormatter } from "@/hooks/use-account";
import { getRoutingErrorMessage } from "@/lib/route-builder/failures";
import { requestPlaces } from "@/lib/route-builder/requests";

/** With this much less than the window's height, a sheet is at its tallest, so the field stays still as results change. */
const SHEET_CHROME_HEIGHT = 105;

export const PLACE_ICONS: Record<PlaceKind, IconName> = {
  park: "tree-outline",
  forest: "forest-outline",
  water: "waves",
  beach: "beach",
  peak: "image-filter-hdr",
  viewpoint: "binoculars",
  monument: "pillar",
  museum: "bank-outline",
  attraction: "star-outline",
  worship: "candle",
  bridge: "bridge",
  square: "fountain",
  sports: "stadium-outline",
  education: "school-outline",
  station: "train",
  district: "home-city-outline",
  street: "road-variant",
  food: "coffee-outline",
};

interface PlaceSearchProps {
  label: string;
  /** Results are ranked by, and show, their distance from here. */
  origin: LatLng | null;
  onSelect(place: Place): void;
  /** Shown until the user types. Without it, the field takes the focus and nearby places are shown. */
  children?: ReactNode;
}

/** The content of a sheet that searches places as the user types. */
export function PlaceSearch({
  label,
  origin,
  onSelect,
  children,
}: PlaceSearchProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { formatDistance } = useFormatter();
  const { height: windowHeight } = useWindowDimensions();
  const [text, setText] = useState("");
  // Later fixes must not repeat the request.
  const [position] = useState(origin && { lat: origin.lat, lng: origin.lng });
  const query = text.trim();
  const isSearching = query !== "" || !children;
  const {
    data: places,
    error,
    isPlaceholderData,
    refetch,
  } = useQuery({
    queryKey: ["places", query, position],
    queryFn: ({ signal }) => requestPlaces(api, query, position, signal),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });

  const renderResults = (): ReactNode => {
    if (error)
      return (
        <Notice
          tone="warning"
          message={getRoutingErrorMessage(error)}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      );
    if (!places || (places.length === 0 && isPlaceholderData))
      return (
        <View>
          <LoadingState />
        </View>
      );
    if (places.length === 0)
      return (
        query !== "" && (
          <AppText role="status" color="mutedText">
            {t("build.places.noResults", { query })}
          </AppText>
        )
      );
    return (
      <ListSection
        title={t(query === "" ? "build.places.nearby" : "build.places.results")}
      >
        {places.map((place) => (
          <ListRow
            key={place.id}
            icon={PLACE_ICONS[place.kind]}
            label={place.name}
            hint={t(`build.places.kind.${place.kind}`)}
            value={
              position
                ? formatDistance(getDistanceM(position, place), 1).text
                : undefined
            }
            accessory={null}
            onPress={() => onSelect(place)}
          />
        ))}
      </ListSection>
    );
  };

  return (
    <View
      style={[styles.search, { minHeight: windowHeight - SHEET_CHROME_HEIGHT }]}
    >
      <SearchField
        label={label}
        placeholder={t("build.places.placeholder")}
        autoFocus={!children}
        maxLength={MAX_PLACE_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {isSearching ? renderResults() : children}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { gap: SPACING.gutter, paddingTop: SPACING.xs },
});
