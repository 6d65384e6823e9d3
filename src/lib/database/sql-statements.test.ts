import { createWasmDriver } from "@/scripts/sqlite/wasm-driver";
import { sqlite } from "@/test/support/sqlite";
import { createSqlConnection } from "./sql-connection";
import { insertRows, selectTuples } from "./sql-statements";

let connection;
beforeEach(async () => {
  connection = createSqlConnection(createWasmDriver(new sqlite.oo1.DB()));
  await connection.executeScript("CREATE TABLE item (name TEXT UNIQUE, size INTEGER)");
});

async function listNames() {
  return (await selectTuples(connection, "name", "(SELECT * FROM item ORDER BY rowid)")).flat();
}

test.each([0, 1, 10_001])("insertRows inserts %d rows in order", async (rowCount) => {
  const rows = Array.from({ length: rowCount }, (_, size) => ({ name: `row ${size}`, size }));
  await insertRows(connection, "item", rows);
  expect(await listNames()).toEqual(rows.map(({ name }) => name));
});

test.each([
  "'); DROP TABLE item; --",
  '["json"]',
  "007",
  "null",
  'a\\b\n\t"c"',
  "a\0b",
  "ĉ😀",
  "",
  null,
])("insertRows and selectTuples keep the value %j", async (name) => {
  await insertRows(connection, "item", [{ name }]);
  expect(await listNames()).toEqual([name]);
});
