import { ACTIVITY_TYPES } from "@roundway/core/schemas/fields";
import { router } from "expo-router";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { SavedRouteCard } from "@/components/routes/saved-route-card";
import { SearchField } from "@/components/routes/search-field";
import { ChipGroup } from "@/components/ui/chip-group";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen, SCROLL_CONTENT_STYLE } from "@/components/ui/screen";
import { SPACING } from "@/constants/layout";
import { useEstimateDuration } from "@/hooks/use-estimate-duration";
import { useSavedRoutes } from "@/hooks/use-routes";
import { EMPTY_ROUTE_FILTER, filterRoutes } from "@/lib/routes/filter-routes";

/** About one screen of cards. A shorter list needs no filter. */
const PAGE_CARD_COUNT = 6;

export default function MyRoutesScreen(): ReactNode {
  const { t } = useTranslation();
  const routes = useSavedRoutes();
  const estimateDurationSec = useEstimateDuration();
  const [filter, setFilter] = useState(EMPTY_ROUTE_FILTER);
  const hasFilter = routes.length >= PAGE_CARD_COUNT;
  const visibleRoutes = useMemo(
    () => filterRoutes(routes, hasFilter ? filter : EMPTY_ROUTE_FILTER),
    [routes, hasFilter, filter],
  );

  return (
    <Screen kind="tab" title={t("routes.list.title")} isScrollable={false}>
      <FlatList
        data={visibleRoutes}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SavedRouteCard
            route={item}
            durationSec={estimateDurationSec(item)}
          />
        )}
        initialNumToRender={PAGE_CARD_COUNT}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          hasFilter ? (
            <View style={styles.filter}>
              <SearchField
                label={t("routes.list.search")}
                value={filter.query}
                onChangeText={(query) => setFilter({ ...filter, query })}
              />
              <ChipGroup
                label={t("common.activity.label")}
                choices={[
                  { value: null, label: t("routes.list.all") },
                  ...ACTIVITY_TYPES.map((value) => ({
                    value,
                    label: t(`common.activity.${value}`),
                  })),
                ]}
                value={filter.activity}
                onChange={(activity) => setFilter({ ...filter, activity })}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          routes.length === 0 ? (
            <EmptyState
              icon="bookmark-outline"
              title={t("routes.list.emptyTitle")}
              message={t("routes.list.emptyMessage")}
              action={{
                label: t("routes.buildLoop"),
                onPress: () => router.navigate("/"),
              }}
            />
          ) : (
            <EmptyState
              icon="magnify"
              title={t("routes.list.noMatchTitle")}
              message={t("routes.list.noMatchMessage")}
              action={{
                label: t("routes.list.showAll"),
                onPress: () => setFilter(EMPTY_ROUTE_FILTER),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...SCROLL_CONTENT_STYLE, gap: SPACING.sm },
  filter: { gap: SPACING.xs },
});
