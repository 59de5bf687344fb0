import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

export interface SharedFile {
  /** A file name with an extension and no directory. */
  name: string;
  mimeType: string;
  content: string;
  /** The encoding of `content`. */
  encoding: "utf8" | "base64";
}

/** The system share sheet. Both methods also resolve when the user dismisses it. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export const deviceSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareFile({ name, mimeType, content, encoding }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content, { encoding });
    await shareAsync(file.uri, { mimeType });
  },
};
