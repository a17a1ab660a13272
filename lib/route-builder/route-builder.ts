import type { BuildRequest } from "@roundway/core/schemas/build-request";
import type { Route } from "@roundway/core/schemas/route";
import type { StoreApi } from "zustand/vanilla";
import { showErrorToast } from "@/lib/feedback/toast";
import type { KeyValueStore } from "@/lib/platform/storage";
import { loadStoredSettings } from "@/lib/storage/stored-settings";
import { DEFAULT_BUILD_DRAFT, type BuildDraft } from "./draft";

/** The options of the latest build. */
export interface BuildResult {
  request: BuildRequest | null;
  routes: Route[];
}

/** Both stores outlast a restart. An update applies at once, even if it cannot be stored. */
export interface RouteBuilder {
  draftStore: StoreApi<BuildDraft>;
  resultStore: StoreApi<BuildResult>;
  updateDraft(patch: Partial<BuildDraft>): void;
  updateResult(patch: Partial<BuildResult>): void;
}

export async function loadRouteBuilder(
  keyValueStore: KeyValueStore,
): Promise<RouteBuilder> {
  const [draft, result] = await Promise.all([
    loadStoredSettings(keyValueStore, "build-draft", DEFAULT_BUILD_DRAFT),
    loadStoredSettings<BuildResult>(keyValueStore, "build-result", {
      request: null,
      routes: [],
    }),
  ]);
  return {
    draftStore: draft.store,
    resultStore: result.store,
    updateDraft: (patch) =>
      void draft.updateValues(patch).catch(showErrorToast),
    updateResult: (patch) =>
      void result.updateValues(patch).catch(showErrorToast),
  };
}
