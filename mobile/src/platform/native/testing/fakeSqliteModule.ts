import initSqlJs, { type SqlValue, type Statement } from 'sql.js';

// In a development build expo-sqlite opens a WebSocket to Metro for its database inspector.
jest.mock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: () => Promise.resolve({ addMessageListener: jest.fn() }),
}));

function createStatementMethods(statement: Statement) {
  return {
    runAsync(_database: NativeDatabase, parametersByIndex: Record<string, SqlValue>) {
      statement.bind(Object.values(parametersByIndex));
      return Promise.resolve({ firstRowValues: statement.step() ? statement.get() : [] });
    },
    getAllAsync() {
      const remainingRows = [];
      while (statement.step()) remainingRows.push(statement.get());
      return Promise.resolve(remainingRows);
    },
    getColumnNamesAsync: () => Promise.resolve(statement.getColumnNames()),
    finalizeAsync: () => Promise.resolve(statement.free()),
  };
}

/** Real SQLite through sql.js. Each connection has an empty in-memory database of its own. */
class NativeDatabase {
  private readonly database = initSqlJs().then(({ Database }) => new Database());

  async initAsync() {
    await this.database;
  }

  async closeAsync() {
    (await this.database).close();
  }

  async execAsync(sql: string) {
    (await this.database).exec(sql);
  }

  async prepareAsync(nativeStatement: object, sql: string) {
    Object.assign(nativeStatement, createStatementMethods((await this.database).prepare(sql)));
  }
}

expo.modules.ExpoSQLite = {
  NativeDatabase,
  NativeStatement: jest.fn(),
  defaultDatabaseDirectory: '/mock/document/SQLite',
  ensureDatabasePathExistsAsync: () => Promise.resolve(),
};
