import type { LatLng } from "@roundway/core/geo/coordinates";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Sheet } from "@/components/ui/sheet";
import { useBuildDraft } from "@/hooks/use-build-draft";
import { useLocationAccess } from "@/hooks/use-location";
import { useRegions } from "@/hooks/use-regions";
import type { BuildDraft } from "@/lib/route-builder/draft";
import { PlaceSearch } from "./place-search";

interface StartSheetProps {
  origin: LatLng | null;
  onPickOnMap(): void;
  onClose(): void;
}

export function StartSheet({
  origin,
  onPickOnMap,
  onClose,
}: StartSheetProps): ReactNode {
  const { t } = useTranslation();
  const [, updateDraft] = useBuildDraft();
  const { isGranted } = useLocationAccess();
  const { data: regions = [] } = useRegions();
  const selectStart = (customStart: BuildDraft["customStart"]): void => {
    updateDraft({ customStart });
    onClose();
  };
  return (
    <Sheet title={t("build.start.title")} onClose={onClose}>
      <PlaceSearch
        label={t("build.start.search")}
        origin={origin}
        onSelect={selectStart}
      >
        <ListSection>
          {isGranted && (
            <ListRow
              icon="crosshairs-gps"
              label={t("build.start.myLocation")}
              onPress={() => selectStart(null)}
            />
          )}
          <ListRow
            icon="gesture-tap"
            label={t("build.start.pickOnMap")}
            hint={t("build.start.pickOnMapHint")}
            onPress={onPickOnMap}
          />
        </ListSection>
        {regions.length > 0 && (
          <ListSection title={t("build.start.regions")}>
            {regions.map(({ id, name, start }) => (
              <ListRow
                key={id}
                icon="map-outline"
                label={name}
                onPress={() => selectStart({ ...start, name })}
              />
            ))}
          </ListSection>
        )}
      </PlaceSearch>
    </Sheet>
  );
}
