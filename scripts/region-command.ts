import { ImportError } from "@roundway/routing/import/import-error";
import {
  getRegionsDirectory,
  loadEnvironmentFile,
} from "@roundway/server/settings";
import { program } from "commander";

/** Runs `task` on REGIONS_DIRECTORY. An expected failure is printed as one line and exits with status 1. */
export async function runRegionCommand(
  task: (regionsDirectory: string) => Promise<void>,
): Promise<void> {
  try {
    loadEnvironmentFile();
    await task(getRegionsDirectory());
  } catch (error) {
    // A system error, such as a full disk, names its cause and path.
    const isExpected =
      error instanceof ImportError ||
      (error instanceof Error && "syscall" in error);
    if (!isExpected) throw error;
    program.error(`error: ${error.message}`);
  }
}
