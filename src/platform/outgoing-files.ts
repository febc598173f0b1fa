export interface OutgoingFile {
  /** A URI inside `Files.temporary`; its last segment is the name that the recipient sees. */
  uri: string;
  mimeType: string;
}

export interface FileSharing {
  /** Resolves when the share sheet closes, which does not prove delivery. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves false when no installed app opens this type. */
  viewFile(file: OutgoingFile): Promise<boolean>;
}
