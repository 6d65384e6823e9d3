import times from "lodash/times";
import {
  createFavorite,
  createHistoryItem,
  EMPTY_USER_DATA,
} from "@/test/fixtures/formats/sample-files";
import { createCustomEntryRecord } from "@/test/support/test-repositories";
import { planRestore } from "./plan-restore";

const EARLIER = "2025-06-01T00:00:00.000Z";
const LATER = "2026-06-01T00:00:00.000Z";

function createPlan(storedData, backup) {
  return planRestore({ ...EMPTY_USER_DATA, ...storedData }, { ...EMPTY_USER_DATA, ...backup });
}

function createEntry(id, eo, fields) {
  return createCustomEntryRecord({ id, eo, ...fields });
}

function listEntryChanges(storedEntries, backupEntries) {
  const plan = createPlan({ customEntries: storedEntries }, { customEntries: backupEntries });
  return plan.changes.customEntries;
}

describe("an entry with a stored id", () => {
  test("replaces an older version", () => {
    const newerEntry = createEntry("a", "memeo", { en: ["joke"], updatedAt: LATER });
    expect(listEntryChanges([createEntry("a", "memeo")], [newerEntry])).toEqual([newerEntry]);
  });

  test.each([EARLIER, LATER])("leaves a version that is not older than %s", (updatedAt) => {
    const storedEntry = createEntry("a", "memeo", { updatedAt: LATER });
    const backupEntry = createEntry("a", "ŝerco", { updatedAt });
    expect(listEntryChanges([storedEntry], [backupEntry])).toEqual([]);
  });

  test("swaps headwords with another newer entry", () => {
    const storedEntries = [createEntry("a", "memeo"), createEntry("b", "ŝerco")];
    const backupEntries = [
      createEntry("a", "ŝerco", { updatedAt: LATER }),
      createEntry("b", "memeo", { updatedAt: LATER }),
    ];
    expect(listEntryChanges(storedEntries, backupEntries)).toEqual(backupEntries);
  });

  test("gives its meanings to the entry that blocks its rename", () => {
    const storedEntries = [createEntry("a", "memeo"), createEntry("b", "ŝerco")];
    const renamedEntry = createEntry("a", "ŝerco", { en: ["joke"], updatedAt: LATER });
    expect(listEntryChanges(storedEntries, [renamedEntry])).toMatchObject([
      { id: "b", en: ["meme", "joke"] },
    ]);
  });

  test("is not renamed to the headword that a blocked rename keeps", () => {
    const changes = listEntryChanges(
      [createEntry("a", "memeo"), createEntry("b", "ŝerco"), createEntry("c", "bildo")],
      [
        createEntry("a", "ŝerco", { updatedAt: LATER }),
        createEntry("b", "bildo", { updatedAt: LATER }),
      ],
    );
    expect(changes).toEqual([]);
  });
});

describe("a stored word under another id", () => {
  test.each([
    ["en", ["meme", "joke"], ["joke", "gag"], ["meme", "joke", "gag"]],
    ["note", "Mine", "Theirs", "Mine\n\nTheirs"],
    ["note", "Slang", "Slang, online", "Slang, online"],
    ["note", null, "Theirs", "Theirs"],
    ["rootId", null, 7, 7],
  ])("combines %s %j with %j", (field, storedValue, backupValue, expectedValue) => {
    const changes = listEntryChanges(
      [createEntry("a", "memeo", { [field]: storedValue })],
      [createEntry("b", "Memeo", { [field]: backupValue })],
    );
    expect(changes).toMatchObject([{ id: "a", eo: "memeo", [field]: expectedValue }]);
  });

  test.each([
    ["en", times(20, (index) => `meaning ${index}`)],
    ["note", "n".repeat(1000)],
  ])("is reported and left out when the combined %s exceeds its limit", (field, value) => {
    const backupEntry = createEntry("b", "memeo", { [field]: value });
    const { changes, entries } = createPlan(
      { customEntries: [createEntry("a", "memeo", { note: "Mine" })] },
      { customEntries: [backupEntry] },
    );
    expect(entries.oversized).toEqual([backupEntry]);
    expect(changes.customEntries).toEqual([]);
  });

  test("passes its favorite and history to the stored entry", () => {
    const { changes } = createPlan(
      { customEntries: [createEntry("a", "memeo")] },
      {
        customEntries: [createEntry("b", "memeo")],
        favorites: [createFavorite("c:b")],
        history: [createHistoryItem("h", "c:b")],
      },
    );
    expect(changes).toEqual({
      customEntries: [],
      favorites: [createFavorite("c:a")],
      history: [createHistoryItem("h", "c:a")],
    });
  });

  test("is added when its part of speech differs", () => {
    const backupEntry = createEntry("b", "memeo", { pos: "interj" });
    expect(listEntryChanges([createEntry("a", "memeo")], [backupEntry])).toEqual([backupEntry]);
  });
});

test.each([
  [{ reviewedAt: EARLIER }, { reviewedAt: LATER }, true],
  [null, { reviewedAt: EARLIER }, true],
  [{ reviewedAt: LATER }, { reviewedAt: EARLIER }, false],
  [{ reviewedAt: LATER }, null, false],
])("keeps the later review of %j and %j", (storedSchedule, backupSchedule, isReplaced) => {
  const favorites = [createFavorite("d:1", backupSchedule)];
  const plan = createPlan({ favorites: [createFavorite("d:1", storedSchedule)] }, { favorites });
  expect(plan.changes.favorites).toEqual(isReplaced ? favorites : []);
});

test("fills only the free history slots, newest first", () => {
  const history = times(499, (index) => createHistoryItem(`s${index}`, "d:1", EARLIER));
  const newestItem = createHistoryItem("b", "d:2", LATER);
  const plan = createPlan({ history }, { history: [createHistoryItem("a", "d:2"), newestItem] });
  expect(plan).toMatchObject({ changes: { history: [newestItem] }, omittedHistoryCount: 1 });
});
