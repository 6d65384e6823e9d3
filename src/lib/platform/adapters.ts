export type SqlValue = string | number | null;
/** Positional values, or named values whose keys include the `$` prefix. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

export interface SqlStatement {
  /** Runs the statement to completion and returns its rows, keyed by column name. */
  run(parameters: SqlParameters): Promise<unknown[]>;
  runSync(parameters: SqlParameters): unknown[];
  finalize(): Promise<void>;
}

/** One SQLite connection. */
export interface SqlDriver {
  prepareStatement(sql: string): SqlStatement;
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** The directory that holds both databases. */
export interface DatabaseFiles {
  /** The `dataVersion` of the dictionary that `copyBundledDictionary` copies. */
  bundledDataVersion: number;
  /** Opens a new connection, and creates an empty file if `fileName` does not exist. */
  openDatabase(fileName: string): Promise<SqlDriver>;
  listFileNames(): Promise<string[]>;
  copyBundledDictionary(fileName: string): Promise<void>;
  moveFile(sourceFileName: string, targetFileName: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface TextFile {
  name: string;
  mimeType: "application/json" | "text/csv";
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Exchange of text and files with other apps. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(file: TextFile): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Returns the text that another app shared, once. Returns "" when there is none. */
  takeIncomingText(): string;
  readClipboard(): Promise<string>;
  writeClipboard(text: string): Promise<void>;
  openUrl(url: string): Promise<void>;
}

/** Everything that an entry point injects. */
export interface Adapters {
  files: DatabaseFiles;
  storage: KeyValueStorage;
  sharing: Sharing;
  triggerHaptic(): void;
  /** Themes what the system draws: the window, the keyboard and the share sheet. */
  applyNativeTheme(theme: "system" | "light" | "dark", backgroundColor: string): void;
}
