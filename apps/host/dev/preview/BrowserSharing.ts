import type { SharedFile } from "~/services/Sharing";

import { RecordingSharing } from "../RecordingSharing";

/** A browser has no share sheet, so shared content is downloaded instead. */
export class BrowserSharing extends RecordingSharing {
  override shareText(text: string): Promise<void> {
    downloadFile({ name: "message.txt", mimeType: "text/plain", content: text, encoding: "utf8" });
    return super.shareText(text);
  }

  override shareFile(file: SharedFile): Promise<void> {
    downloadFile(file);
    return super.shareFile(file);
  }
}

function downloadFile({ name, mimeType, content, encoding }: SharedFile): void {
  const link = document.createElement("a");
  link.download = name;
  link.href = `data:${mimeType};${encoding},${encodeURIComponent(content)}`;
  link.click();
}
