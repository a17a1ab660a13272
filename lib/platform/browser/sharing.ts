import type { SharingService } from "../sharing";

function saveBlob(blob: Blob, fileName: string): void {
  const link = document.createElement("a");
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

export const browserSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    saveBlob(new Blob([content], { type: mimeType }), fileName);
  },
  async shareDownload({ fileName, url, headers }) {
    const response = await fetch(url, { headers });
    if (!response.ok)
      throw new Error(
        `The download of ${fileName} failed with status ${response.status}`,
      );
    saveBlob(await response.blob(), fileName);
  },
  async shareLink({ message, url }) {
    if (!navigator.share) {
      await navigator.clipboard.writeText(url);
      return { isCopied: true };
    }
    await navigator.share({ text: message, url }).catch((error: Error) => {
      if (error.name !== "AbortError") throw error;
    });
    return { isCopied: false };
  },
  async deleteSharedFiles() {},
};
