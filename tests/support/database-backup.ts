import type pg from "pg";

/** Copies the rows of every table, and returns a function that restores them as a data-only dump would. */
export async function backUpDatabase(database: pg.Pool) {
  const { rows: tables } = await database.query(
    `SELECT table_name AS name, string_agg(quote_ident(column_name), ',') AS columns
     FROM information_schema.columns WHERE table_schema = 'public' AND is_generated = 'NEVER'
       AND table_name IN (SELECT tablename FROM pg_tables)
     GROUP BY table_name ORDER BY to_regclass(table_name)::oid`,
  );
  for (const table of tables) {
    const { rows } = await database.query(
      `SELECT json_agg(${table.name})::text AS json FROM ${table.name}`,
    );
    table.json = rows[0].json;
  }

  return async function restoreDatabase() {
    // Holding the whole pool keeps the server's periodic queries from deadlocking with TRUNCATE.
    const clients = await Promise.all(
      Array.from({ length: database.options.max }, () => database.connect()),
    );
    try {
      await clients[0].query(`TRUNCATE ${tables.map(({ name }) => name)}`);
      for (const { name, columns, json } of tables)
        await clients[0].query(
          `INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
           SELECT ${columns} FROM json_populate_recordset(NULL::${name}, $1)`,
          [json],
        );
    } finally {
      for (const client of clients) client.release();
    }
  };
}
