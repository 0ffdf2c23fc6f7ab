/** Files private to the app, stored as given: the caller encrypts. Paths are relative, such as `cache/user-1/charts`. */
export interface Files {
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates missing directories. A write that fails, as on a full disk, rejects and keeps the previous content. */
  writeText(path: string, text: string): Promise<void>;
  /** Does nothing when the file does not exist. */
  removeFile(path: string): Promise<void>;
  /** The names, not the paths, of the files directly in `directory`. Empty when it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  /** Removes everything below `directory`. Does nothing when it does not exist. */
  removeDirectory(directory: string): Promise<void>;
}
