import type { RegionSummary } from "@roundway/core/schemas/region";
import type { DevEnvironment } from "./dev-environment";
import { SAMPLE_REGION_ID } from "./sample-region/sample-region";

const REGION_KEY = "dev/initial-region";

/** Moves the simulated GPS into the preferred region, a real one before the sample, whenever that region changes. */
export async function applyInitialPosition({
  runtime,
  gps,
}: DevEnvironment): Promise<void> {
  const { regions } = await runtime.publicApi.requestJson<{
    regions: RegionSummary[];
  }>("GET", "/regions");
  const region =
    regions.find(({ id }) => id !== SAMPLE_REGION_ID) ?? regions.at(0);
  if (!region || localStorage.getItem(REGION_KEY) === region.id) return;
  localStorage.setItem(REGION_KEY, region.id);
  gps.setPosition(region.start);
}
