import type { Database } from "sql.js";
import type { SqlConnection, SqlValue } from "@/lib/platform/storage";

/** Gives an sql.js database the methods of expo-sqlite that the app calls. */
export function createSqlConnection(database: Database): SqlConnection {
  return {
    execAsync: async (sql) => void database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const [{ columns = [], values = [] } = {}] = database.exec(
        sql,
        parameters,
      );
      return values.map(
        (row) =>
          Object.fromEntries(
            columns.map((name, index) => [name, row[index]]),
          ) as Row,
      );
    },
  };
}
