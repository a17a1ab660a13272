import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../sharing";

const SHARED_DIRECTORY = new Directory(Paths.cache, "shared");

/** The file outlasts the share sheet, because the receiving app can read it later. */
function createSharedFile(fileName: string): File {
  const file = new File(SHARED_DIRECTORY, fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const file = createSharedFile(fileName);
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload({ fileName, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(url, createSharedFile(fileName), {
      headers,
      idempotent: true,
    });
    await shareAsync(file.uri, { mimeType });
  },
  async shareLink({ message, url }) {
    // Android ignores a separate `url`.
    await Share.share({ message: `${message} ${url}` });
    return { isCopied: false };
  },
  async deleteSharedFiles() {
    if (SHARED_DIRECTORY.exists) SHARED_DIRECTORY.delete();
  },
};
