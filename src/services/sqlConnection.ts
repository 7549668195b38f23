export type SqlValue = string | number | null;

/** The part of SQLite that repositories use. Parameters bind to `?` placeholders in order. */
export type SqlConnection = {
  /** Runs one or more statements that have no parameters. */
  execute(statements: string): Promise<void>;
  /** Runs one statement and resolves to the number of rows it changed. */
  run(statement: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
};
