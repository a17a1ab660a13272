import type { Runtime } from "@/lib/runtime";

/** Routes tracked fixes to the workout. An entry point calls this while it loads, because a background launch mounts no view. */
export function defineTrackingTask({ services, session }: Runtime): void {
  services.location.setTrackingHandler(async (fixes) => {
    await session.ensureRestored();
    const { account } = session.store.getState();
    if (account) await account.workout.handleFixes(fixes);
    else await services.location.stopTracking();
  });
}
