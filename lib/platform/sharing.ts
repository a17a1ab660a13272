interface FileDescription {
  /** A name that is safe as a path segment. */
  fileName: string;
  mimeType: string;
}

/** Each method opens the share sheet on a phone, and saves the file in a browser. */
export interface SharingService {
  shareFile(
    file: FileDescription & { content: string | Uint8Array<ArrayBuffer> },
  ): Promise<void>;
  /** Streams a reply that may be too large for the JavaScript heap. */
  shareDownload(
    file: FileDescription & { url: string; headers: Record<string, string> },
  ): Promise<void>;
}
