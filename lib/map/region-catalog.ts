import type { RegionSummary } from "@roundway/core/schemas/region";
import { createApiClient } from "@/lib/api/api-client";
import type { Services, Unsubscribe } from "@/lib/platform/services";

const STORAGE_KEY = "regions";
const REFRESH_INTERVAL_MS = 5 * 60_000;

/** The server's regions. The last list is stored, so the map and the screens have it offline. */
export class RegionCatalog {
  private regions: RegionSummary[] | null = null;
  private request: Promise<RegionSummary[]> | null = null;
  private requestedAtMs = -Infinity;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly services: Pick<
      Services,
      "apiUrl" | "clock" | "keyValueStore"
    >,
  ) {}

  /** Returns the last known list without waiting for the server, and refreshes an old one in the background. */
  async getKnownRegions(): Promise<RegionSummary[] | null> {
    const { clock, keyValueStore } = this.services;
    if (!this.regions) {
      const storedRegions = await keyValueStore
        .getItem(STORAGE_KEY)
        .then((json): RegionSummary[] | null => JSON.parse(json ?? "null"))
        .catch(() => null);
      this.regions ??= storedRegions;
    }
    if (
      Math.abs(clock.getTimeMs() - this.requestedAtMs) > REFRESH_INTERVAL_MS
    ) {
      this.refreshInBackground();
    }
    return this.regions;
  }

  /** Waits for the server only if this device has never received the list. */
  async getRegions(): Promise<RegionSummary[]> {
    return (await this.getKnownRegions()) ?? this.refreshRegions();
  }

  refreshInBackground(): void {
    this.refreshRegions().catch(() => {});
  }

  subscribeToChanges(listener: () => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  private refreshRegions(): Promise<RegionSummary[]> {
    return (this.request ??= this.fetchRegions().finally(() => {
      this.request = null;
    }));
  }

  private async fetchRegions(): Promise<RegionSummary[]> {
    const { apiUrl, clock, keyValueStore } = this.services;
    this.requestedAtMs = clock.getTimeMs();
    const { regions } = await createApiClient(apiUrl).requestJson<{
      regions: RegionSummary[];
    }>("GET", "/regions");
    const json = JSON.stringify(regions);
    if (json !== JSON.stringify(this.regions)) {
      this.regions = regions;
      // A failed write costs only offline use of the list.
      await keyValueStore.setItem(STORAGE_KEY, json).catch(() => {});
      for (const listener of this.listeners) listener();
    }
    return regions;
  }
}
