import type { Root } from "@/src/lib/database/entry";
import type { SqlExecutor } from "@/src/lib/database/sql-connection";
import { getPrefixCondition, selectTuples } from "@/src/lib/database/sql-statements";
import type { RootTable } from "@/src/lib/esperanto/stem-splitter";
import { listRootTableKeys } from "@/src/lib/esperanto/tokenizer";

export async function findRoots<Column extends "id" | "text">(
  executor: SqlExecutor,
  column: Column,
  values: readonly (Root[Column] | null)[],
): Promise<Map<Root[Column], Root>> {
  const tuples = await selectTuples<[Root[Column], number, string, string, number]>(
    executor,
    `requested.${column}, root.id, root.text, root.meaning, root.entryCount`,
    `json_each(?) AS request
      CROSS JOIN root AS requested ON requested.${column} = request.value
      JOIN root ON root.id = coalesce(requested.replacementRootId, requested.id)`,
    [JSON.stringify(values)],
  );
  return new Map(
    tuples.map(([value, id, text, meaning, entryCount]) => [
      value,
      { id, text, meaning, entryCount },
    ]),
  );
}

export async function listRetiredRootIds(executor: SqlExecutor, rootId: number): Promise<number[]> {
  const sql = "SELECT id FROM root WHERE replacementRootId = ?";
  const rows = await executor.runStatement<{ id: number }>(sql, [rootId]);
  return rows.map(({ id }) => id);
}

export async function loadRootTable(
  executor: SqlExecutor,
  texts: readonly string[],
): Promise<RootTable> {
  const parameters = [JSON.stringify([...new Set(texts.flatMap(listRootTableKeys))])];
  const weights = await selectTuples<[text: string, weight: number]>(
    executor,
    "text, weight",
    `json_each(?) AS request CROSS JOIN root ON text = request.value
      WHERE replacementRootId IS NULL`,
    parameters,
  );
  const exceptions = await selectTuples<[stem: string, parts: string[]]>(
    executor,
    "stem, json(parts)",
    "json_each(?) AS request CROSS JOIN segmentation_exception ON stem = request.value",
    parameters,
  );
  return { weightByRoot: new Map(weights), exceptionByStem: new Map(exceptions) };
}

export async function listRootTextsByPrefix(
  executor: SqlExecutor,
  prefix: string,
  limit: number,
): Promise<string[]> {
  const rows = await executor.runStatement<{ text: string }>(
    `SELECT text FROM root WHERE ${getPrefixCondition("text", "$prefix")}
      ORDER BY text = $prefix DESC, entryCount DESC LIMIT ${limit}`,
    { $prefix: prefix },
  );
  return rows.map(({ text }) => text);
}
