export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. */
export interface Sql {
  /** Runs any number of statements that take no parameters. */
  exec(statements: string): Promise<void>;
  run(statement: string, params?: SqlValue[]): Promise<void>;
  all<Row>(statement: string, params?: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseFile {
  open(): Promise<Sql>;
  /** Offers the file as it is to the share sheet, for recovery on a computer. */
  share(): Promise<void>;
  /** Closes the file and keeps it under another name, so that `open` starts an empty one. */
  setAside(): Promise<void>;
  /** Deletes the files that were set aside. */
  deleteSetAside(): Promise<void>;
}
