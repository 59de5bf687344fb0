import type { SharedFile, Sharing } from "~/services/Sharing";

/** Records what the app would hand to the share sheet. */
export class RecordingSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: SharedFile[] = [];

  shareText(text: string): Promise<void> {
    this.texts.push(text);
    return Promise.resolve();
  }

  shareFile(file: SharedFile): Promise<void> {
    this.files.push(file);
    return Promise.resolve();
  }
}
