/** The temporary files that the gallery picker and the image encoder write. */
export interface PhotoFiles {
  read(uri: string): Promise<Uint8Array>;
  delete(uri: string): void;
  /** Deletes the files that a process left when it ended between a write and its `delete`. */
  deleteAll(): Promise<void>;
}
