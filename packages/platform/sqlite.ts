export type SqlValue = string | number | null | Uint8Array;

/** The part of expo-sqlite's asynchronous API that the app uses. */
export type SqliteConnection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
};
