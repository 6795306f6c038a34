import initSqlJs from 'sql.js';

export const sqlJsPromise = initSqlJs();

const wrapConnection = (connection) => ({
  execAsync: async (sql) => connection.exec(sql),
  runAsync: async (sql, parameters) => connection.run(sql, parameters),
  getAllAsync: async (sql, parameters = []) => {
    const rows = [];
    connection.each(sql, parameters, (row) => rows.push(row));
    return rows;
  },
  withTransactionAsync: async (task) => {
    connection.run('BEGIN');
    try {
      await task();
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    }
  },
});

/** SQLite in memory with expo-sqlite's async interface. Opening a name again finds its data. */
export const createDatabaseService = () => {
  const databases = {};
  return {
    openDatabase: async (name) => {
      const { Database } = await sqlJsPromise;
      databases[name] ??= wrapConnection(new Database());
      return databases[name];
    },
  };
};
