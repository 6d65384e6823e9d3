import { createWasmDriver } from "@/scripts/sqlite/wasm-driver";
import { sqlite } from "@/test/support/sqlite";
import { createSqlConnection } from "./sql-connection";

const INSERT_ITEM = "INSERT INTO item (name) VALUES (?)";

let driver;
let connection;
beforeEach(async () => {
  driver = createWasmDriver(new sqlite.oo1.DB());
  connection = createSqlConnection(driver);
  await connection.executeScript("CREATE TABLE item (name TEXT UNIQUE)");
});

async function listNames() {
  const rows = await connection.runStatement("SELECT name FROM item ORDER BY rowid");
  return rows.map(({ name }) => name);
}

async function insertThenFail(transaction) {
  await transaction.runStatement(INSERT_ITEM, ["uncommitted"]);
  throw new Error("Task failed");
}

test("commits a transaction whose task resolves", async () => {
  await connection.runTransaction((transaction) =>
    transaction.runStatement(INSERT_ITEM, ["first"]),
  );
  // A connection also reads its own uncommitted rows.
  await expect(connection.executeScript("ROLLBACK")).rejects.toMatchObject({
    message: expect.stringContaining("no transaction is active"),
  });
  expect(await listNames()).toEqual(["first"]);
});

test("returns the result of a transaction's task", async () => {
  expect(await connection.runTransaction(async () => "result")).toBe("result");
});

test("rolls back a transaction whose task rejects", async () => {
  await expect(connection.runTransaction(insertThenFail)).rejects.toThrow("Task failed");
  expect(await listNames()).toEqual([]);
});

test("reports the original error when SQLite has already rolled back", async () => {
  const sql = "INSERT OR ROLLBACK INTO item (name) VALUES ('same'), ('same')";
  const write = connection.runTransaction((transaction) => transaction.runStatement(sql));
  await expect(write).rejects.toMatchObject({ message: expect.stringContaining("UNIQUE") });
});

test("keeps a concurrent statement out of an open transaction", async () => {
  await Promise.allSettled([
    connection.runTransaction(insertThenFail),
    connection.runStatement(INSERT_ITEM, ["concurrent"]),
  ]);
  expect(await listNames()).toEqual(["concurrent"]);
});

test("runs concurrent transactions in the order of their calls", async () => {
  const names = ["third", "first", "second"];
  await Promise.all(
    names.map((name) =>
      connection.runTransaction((transaction) => transaction.runStatement(INSERT_ITEM, [name])),
    ),
  );
  expect(await listNames()).toEqual(names);
});

test("prepares each SQL text once", async () => {
  jest.spyOn(driver, "prepareStatement");
  await connection.runStatement(INSERT_ITEM, ["first"]);
  await connection.runStatement(INSERT_ITEM, ["second"]);
  expect(driver.prepareStatement).toHaveBeenCalledTimes(1);
});

test("reuses a statement after it failed", async () => {
  await Promise.allSettled(
    ["same", "same", "other"].map((name) => connection.runStatement(INSERT_ITEM, [name])),
  );
  expect(await listNames()).toEqual(["same", "other"]);
});

test.each([
  ["first", true],
  ["second", false],
])("hasRowSync for %j is %s", async (name, expected) => {
  await connection.runStatement(INSERT_ITEM, ["first"]);
  expect(connection.hasRowSync("SELECT 1 FROM item WHERE name = ?", [name])).toBe(expected);
});

test("finishes a pending statement before it closes", async () => {
  const [rows] = await Promise.all([
    connection.runStatement("SELECT 1 AS value"),
    connection.close(),
  ]);
  expect(rows).toEqual([{ value: 1 }]);
});
