import initSqlJs from 'sql.js';

const sqlJsPromise = initSqlJs();

/** Opens real SQLite in memory, behind the app's `SqlConnection` interface. */
export async function openMemoryConnection() {
  const database = new (await sqlJsPromise).Database();
  return {
    async execute(script) {
      database.exec(script);
    },
    async query(statement, parameters) {
      return database.exec(statement, parameters)[0]?.values ?? [];
    },
    exportFile: () => Buffer.from(database.export()),
  };
}
