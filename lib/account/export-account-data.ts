import { ConnectionError } from "@/lib/api/errors";
import type { Services } from "@/lib/platform/services";
import type { AccountData } from "./account-data";

/** Shares the server's export. `isComplete` is false if local changes could not be uploaded first. */
export async function exportAccountData(
  { credentials, syncQueue }: AccountData,
  { apiUrl, sharing }: Services,
): Promise<{ isComplete: boolean }> {
  await syncQueue.syncNow();
  const { dirtyCount, error } = syncQueue.store.getState();
  if (error instanceof ConnectionError) throw error;
  await sharing.shareDownload({
    fileName: "roundway-export.json",
    mimeType: "application/json",
    url: `${apiUrl}/me/export`,
    headers: { Authorization: `Bearer ${await credentials.getToken()}` },
  });
  return { isComplete: dirtyCount === 0 };
}
