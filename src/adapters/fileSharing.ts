export interface FileSharing {
  /** Offers a temporary JSON file in the share sheet, and resolves when the sheet closes. */
  shareJsonFile(fileName: string, content: string): Promise<void>;

  /** Removes the temporary files that remain after the app was killed during a share. */
  removeSharedFiles(): void;
}
