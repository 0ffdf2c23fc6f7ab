export interface SharedFile {
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharing {
  /** Opens the system's share sheet. Resolves when it closes, also after Cancel. The app keeps no copy. */
  shareFile(file: SharedFile): Promise<void>;
}
