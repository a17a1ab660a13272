import { MS_PER_DAY } from "@roundway/core/stats/calendar";
import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { Icon } from "@/components/ui/icon";
import { ListRow, SwitchRow } from "@/components/ui/list-row";
import { ListSection } from "@/components/ui/list-section";
import { Notice } from "@/components/ui/notice";
import { ProgressBar } from "@/components/ui/progress-bar";
import { SPACING } from "@/constants/layout";
import { useAccount } from "@/hooks/use-account";
import { useServices } from "@/hooks/use-runtime";
import { useTrainingLog } from "@/hooks/use-training-log";
import { showErrorToast } from "@/lib/feedback/toast";
import { formatAge, getImportStatusText } from "@/lib/health/status-text";
import type { HealthStore } from "@/lib/platform/health-store";

const WATCH_LOOKBACK_DAY_COUNT = 7;
const WATCH_REFRESH_INTERVAL_MS = 15_000;

function ConnectedRows({
  healthStore,
}: {
  healthStore: HealthStore;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { health } = useAccount();
  const state = useStore(health.store);
  const { lastImportMs } = useStore(health.settings.store);
  const totalCount = useTrainingLog().filter(
    ({ activity }) => activity.source === "healthImport",
  ).length;
  const { data: sample, isPending } = useQuery({
    queryKey: ["latest-heart-rate"],
    async queryFn() {
      const nowMs = clock.getTimeMs();
      const latest = await healthStore.readLatestHeartRate(
        nowMs - WATCH_LOOKBACK_DAY_COUNT * MS_PER_DAY,
      );
      return (
        latest && {
          source: latest.sourceName ?? healthStore.name,
          bpm: Math.round(latest.bpm),
          age: formatAge(nowMs - latest.timeMs),
        }
      );
    },
    refetchInterval: WATCH_REFRESH_INTERVAL_MS,
    enabled: useIsFocused(),
  });
  const isImporting = state.status === "importing";
  return (
    <>
      <ListRow
        icon="download-outline"
        label={t("health.import.label")}
        hint={getImportStatusText(state, {
          storeName: healthStore.name,
          totalCount,
          lastImportAgeMs:
            lastImportMs === null ? null : clock.getTimeMs() - lastImportMs,
        })}
        accessory={!isImporting && <Icon name="refresh" color="mutedText" />}
        onPress={
          isImporting
            ? undefined
            : () => void health.connectStore().catch(showErrorToast)
        }
      />
      {isImporting && state.progress && (
        <View style={styles.inset}>
          <ProgressBar
            label={t("health.import.label")}
            fraction={state.progress.completedCount / state.progress.totalCount}
          />
        </View>
      )}
      <ListRow
        icon="watch"
        tone={sample || isPending ? "accent" : "warning"}
        label={t("health.watch.label")}
        hint={
          sample
            ? t("health.watch.sample", sample)
            : isPending
              ? t("common.loading")
              : t("health.watch.silent", {
                  name: healthStore.name,
                  count: WATCH_LOOKBACK_DAY_COUNT,
                })
        }
      />
    </>
  );
}

export function HealthSection(): ReactNode {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const { health } = useAccount();
  const failure = useStore(health.store, (state) =>
    state.status === "failed" ? state.failure : null,
  );
  const { isConnected } = useStore(health.settings.store);
  if (!healthStore) {
    return (
      <ListSection title={t("health.section")}>
        <ListRow
          icon="heart-pulse"
          label={t("health.missing.label")}
          hint={t("health.missing.hint")}
        />
      </ListSection>
    );
  }
  const { name } = healthStore;
  const settingsAction = {
    label: t("health.open", { name }),
    onPress: () => void healthStore.openAccessSettings().catch(showErrorToast),
  };
  return (
    <ListSection
      title={t("health.section")}
      footnote={t("health.footnote", { name })}
    >
      <SwitchRow
        icon="heart-pulse"
        label={name}
        hint={t("health.connectHint")}
        value={isConnected}
        onChange={(shouldConnect) =>
          void (
            shouldConnect ? health.connectStore() : health.disconnectStore()
          ).catch(showErrorToast)
        }
      />
      {failure && (
        <View style={styles.inset}>
          <Notice
            tone="warning"
            message={t(`health.failure.${failure}`, { name })}
            action={failure === "denied" ? settingsAction : undefined}
          />
        </View>
      )}
      {isConnected ? (
        <ConnectedRows healthStore={healthStore} />
      ) : (
        <ListRow
          icon="watch"
          label={t("health.watch.label")}
          hint={t("health.watch.disconnected", { name })}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: 14, paddingBottom: SPACING.md },
});
