interface FileDescription {
  /** A name that is safe as a path segment. */
  fileName: string;
  mimeType: string;
}

/** Sharing opens the share sheet on a phone. A browser saves a file instead. */
export interface SharingService {
  shareFile(
    file: FileDescription & { content: string | Uint8Array<ArrayBuffer> },
  ): Promise<void>;
  /** Streams a reply that may be too large for the JavaScript heap. */
  shareDownload(
    file: FileDescription & { url: string; headers: Record<string, string> },
  ): Promise<void>;
  /** A browser without a share sheet copies `url` to the clipboard. */
  shareLink(link: {
    message: string;
    url: string;
  }): Promise<{ isCopied: boolean }>;
  /** Deletes the copies that sharing left in the app's storage. */
  deleteSharedFiles(): Promise<void>;
}
