import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  nat,
  oneof,
  property,
  record,
  string,
} from "fast-check";
import { createRootTable } from "@/scripts/dictionary/source-roots";
import { decodeMorphemes, encodeMorphemes } from "@/src/lib/database/morpheme-codec";
import { AFFIXES } from "@/src/lib/esperanto/affixes";
import { CONVERSION_SETTINGS } from "@/src/lib/esperanto/conversion";
import {
  applyFieldEdit,
  createFieldInput,
  EMPTY_FIELD_INPUT,
} from "@/src/lib/esperanto/field-input";
import { joinMorphemes } from "@/src/lib/esperanto/morpheme";
import { toSearchKey } from "@/src/lib/esperanto/normalization";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { searchEntries } from "@/src/lib/search/search-entries";
import { MAX_QUERY_LENGTH, SEARCH_MODES } from "@/src/lib/search/search-query";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { FIXTURE_SOURCE } from "./fixtures/dictionary-source";
import { createCustomEntryRecord, createTestRepositories } from "./support/test-repositories";

const RUN_OPTIONS = { seed: 1887, numRuns: 300 };

const FRAGMENTS = [
  ...FIXTURE_SOURCE.roots.map(({ root }) => root),
  ...AFFIXES.map(({ text }) => text),
  ...["o", "ojn", "as", "i", "cx", "SH", "gh", "hh", "ux", "au", "to ", "church", " OR ", "NEAR("],
  ..." -'’\"*%_\\()[]?:^\0\n\u0302\u00ad\u200b\ud83dİßﬁ™½😀",
];

const textArbitrary = oneof(
  string({ unit: "binary", maxLength: MAX_QUERY_LENGTH, size: "max" }),
  string({ unit: "grapheme" }),
  string({ unit: "grapheme-ascii" }),
  string({ unit: constantFrom(...FRAGMENTS), maxLength: 3 }),
  string({ unit: constantFrom(...FRAGMENTS) }),
);

let repositories;
beforeEach(async () => {
  repositories = await createTestRepositories();
});

function searchPastedText(text, mode, conversion) {
  const convertText = createTextConverter(repositories, { conversion, context: mode });
  return searchEntries(repositories, { ...createFieldInput(text, convertText), mode, conversion });
}

test("search answers any string with distinct entries in tier order", async () => {
  await repositories.userDataRepo.saveCustomEntries([createCustomEntryRecord()]);
  await assert(
    asyncProperty(
      textArbitrary,
      constantFrom(...SEARCH_MODES),
      constantFrom(...CONVERSION_SETTINGS),
      async (text, mode, conversion) => {
        const { results } = await searchPastedText(text, mode, conversion);
        const tiers = results.map(({ tier }) => tier);
        expect(tiers).toEqual([...tiers].sort());
        expect(new Set(results.map(({ entry }) => entry.entryRef)).size).toBe(results.length);
      },
    ),
    RUN_OPTIONS,
  );
});

test("any custom gloss with a letter or digit finds its entry", async () => {
  const entryRecord = createCustomEntryRecord();
  const glossArbitrary = textArbitrary.filter((text) => toSearchKey(text) !== "");
  await assert(
    asyncProperty(glossArbitrary, async (gloss) => {
      await repositories.userDataRepo.saveCustomEntries([{ ...entryRecord, en: [gloss] }]);
      const { results } = await searchPastedText(gloss, "en_eo", "auto");
      expect(results[0]?.entry.id).toBe(entryRecord.id);
    }),
    RUN_OPTIONS,
  );
});

describe("the morphemes of any text", () => {
  const rootTable = createRootTable(FIXTURE_SOURCE.roots, FIXTURE_SOURCE.exceptionByStem);

  test("are not empty and concatenate to the text", () => {
    assert(
      property(textArbitrary, (text) => {
        const morphemes = tokenizeText(text, rootTable);
        expect(joinMorphemes(morphemes)).toBe(text);
        expect(morphemes.map((morpheme) => morpheme.text)).not.toContain("");
      }),
      RUN_OPTIONS,
    );
  });

  test("are unchanged by encoding and decoding", () => {
    assert(
      property(textArbitrary.filter(Boolean), (text) => {
        const morphemes = tokenizeText(text, rootTable);
        expect(decodeMorphemes(text, encodeMorphemes(morphemes))).toEqual(morphemes);
      }),
      RUN_OPTIONS,
    );
  });
});

describe("any sequence of field edits", () => {
  const keysArbitrary = constantFrom(
    ..."cCgsSuhHxXĉŝŭio '😀",
    "shi",
    "ship",
    "chur",
    "flugh",
    "lux",
  );
  const editArbitrary = record({
    kind: constantFrom("type", "type", "backspace", "replace"),
    text: keysArbitrary,
    offset: nat(10),
    deleteCount: nat(3),
  });
  const optionsArbitrary = record({
    conversion: constantFrom(...CONVERSION_SETTINGS),
    context: constantFrom(...SEARCH_MODES, "editor"),
  });

  function applyEdit(input, { kind, text, offset, deleteCount }, convertText) {
    if (kind === "type") {
      return [...text].reduce(
        (state, key) => applyFieldEdit(state, state.fieldText + key, convertText),
        input,
      );
    }
    const characters = [...input.fieldText];
    if (kind === "backspace") characters.pop();
    else characters.splice(offset, deleteCount, text);
    return applyFieldEdit(input, characters.join(""), convertText);
  }

  /** Matches `fieldText`, with each accented letter as itself or as its X or H pair. */
  function toKeystrokePattern(fieldText) {
    const source = fieldText.replace(
      /[ĉĝĥĵŝŭ]/gi,
      (letter) => `(${letter}|${letter.normalize("NFD")[0]}[xXhH])`,
    );
    return new RegExp(`^${source}$`);
  }

  test("shows the typed text with nothing changed but X and H pairs", () => {
    assert(
      property(
        array(editArbitrary, { maxLength: 30, size: "max" }),
        optionsArbitrary,
        (edits, options) => {
          const convertText = createTextConverter(repositories, options);
          let input = EMPTY_FIELD_INPUT;
          for (const edit of edits) {
            input = applyEdit(input, edit, convertText);
            expect(input.typedText).toMatch(toKeystrokePattern(input.fieldText));
          }
        },
      ),
      RUN_OPTIONS,
    );
  });
});
