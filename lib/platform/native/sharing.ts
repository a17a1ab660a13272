import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { SharingService } from "../sharing";

export const nativeSharing: SharingService = {
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
  async shareDownload({ fileName, mimeType, url, headers }) {
    const file = await File.downloadFileAsync(
      url,
      new File(Paths.cache, fileName),
      { headers, idempotent: true },
    );
    await shareAsync(file.uri, { mimeType });
  },
  async shareLink({ message, url }) {
    // Android ignores a separate `url`.
    await Share.share({ message: `${message} ${url}` });
    return { isCopied: false };
  },
};
