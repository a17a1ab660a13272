// A web worker. It posts a message once no other worker holds a file of the origin-private file system.

const POLL_INTERVAL_MS = 50;

interface WorkerFileHandle extends FileSystemFileHandle {
  createSyncAccessHandle(): Promise<{ close(): void }>;
}

async function probeFiles(directory: FileSystemDirectoryHandle): Promise<void> {
  for await (const handle of directory.values()) {
    if (handle.kind === "directory") await probeFiles(handle);
    else (await (handle as WorkerFileHandle).createSyncAccessHandle()).close();
  }
}

async function reportWhenReleased(): Promise<void> {
  const isHeld = await navigator.storage
    .getDirectory()
    .then(probeFiles)
    .catch((error: Error) => error.name === "NoModificationAllowedError");
  if (isHeld) setTimeout(reportWhenReleased, POLL_INTERVAL_MS);
  else self.postMessage(null);
}

void reportWhenReleased();
