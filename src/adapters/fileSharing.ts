export type SharedFileType = 'application/json' | 'text/calendar';

export interface FileSharing {
  /** Offers a temporary file in the share sheet, and resolves when the sheet closes. */
  shareFile(fileName: string, content: string, mimeType: SharedFileType): Promise<void>;

  /** Removes the temporary files that remain after the app was killed during a share. */
  removeSharedFiles(): void;
}
