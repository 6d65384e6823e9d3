import { CORRELATIVE_BEGINNINGS, CORRELATIVE_ENDINGS } from "./correlatives";
import type { PartOfSpeech } from "./part-of-speech";

/**
 * - `root`: other words are built on it (tiam, tiama).
 * - `prefix`: a root that also serves as a prefix (en, eniri).
 * - `compound`: built from other morphemes (dudek).
 * - `isolated`: unrelated to a root with the same spelling (ĉar "because", ĉaro "cart").
 */
type FunctionWordRole = "root" | "prefix" | "compound" | "isolated";

/** A closed-class word, which has no grammatical ending. */
export interface FunctionWord {
  pos: PartOfSpeech;
  role: FunctionWordRole;
}

const MULTIPLIERS = ["du", "tri", "kvar", "kvin", "ses", "sep", "ok", "naŭ", "kelk"];
const COMPOUND_NUMERALS = MULTIPLIERS.flatMap((multiplier) =>
  ["dek", "cent", "mil"].map((unit) => multiplier + unit),
);

const FUNCTION_WORD_ROWS: readonly [PartOfSpeech, FunctionWordRole, words: string][] = [
  ["pron", "root", "mi ci vi li ŝi ĝi ri ni ili oni si ambaŭ mem"],
  ["pron", "compound", "alies"],
  ["num", "root", "nul unu du tri kvar kvin ses sep ok naŭ dek cent mil"],
  ["num", "compound", ["dekunu", "dekdu", "dektri", ...COMPOUND_NUMERALS].join(" ")],
  ["prep", "prefix", "al antaŭ apud ĉe ĉirkaŭ de dum ekster el en ĝis inter kontraŭ krom kun"],
  ["prep", "prefix", "laŭ per por post preter pri pro sen sub super sur tra trans"],
  ["prep", "root", "anstataŭ cis malgraŭ po"],
  ["prep", "compound", "depost disde ekde malantaŭ malapud"],
  ["prep", "isolated", "da je"],
  ["conj", "root", "kvazaŭ"],
  ["conj", "compound", "malkiel samkiel"],
  ["conj", "isolated", "aŭ ĉar do kaj ke kvankam minus nek ol plus se sed tamen"],
  ["adv", "prefix", "for pli"],
  ["adv", "root", "almenaŭ ankoraŭ apenaŭ baldaŭ hieraŭ hodiaŭ jam ĵus morgaŭ nun nur"],
  ["adv", "root", "plej plu tre tro tuj"],
  ["adv", "compound", "aliam aliel antaŭhieraŭ malplej malpli postmorgaŭ"],
  ["particle", "root", "ajn ĉi jen jes ne"],
  ["particle", "isolated", "ankaŭ ĉu des eĉ ja ju la"],
  ["interj", "root", "adiaŭ bis ek fi hura ve"],
  ["interj", "isolated", "aha aĥ aj amen ba ĉit ha he hej ho nu oj okej uf ups ŭa ŭoŭ"],
];

const FUNCTION_WORD_BY_TEXT = new Map<string, FunctionWord>([
  ...FUNCTION_WORD_ROWS.flatMap(([pos, role, words]) =>
    words.split(" ").map((text) => [text, { pos, role }] as const),
  ),
  ...CORRELATIVE_BEGINNINGS.flatMap((beginning) =>
    CORRELATIVE_ENDINGS.map(
      ({ text, pos }) => [beginning.text + text, { pos, role: "root" }] as const,
    ),
  ),
  // Replaces the correlative "in every way", which is unrelated to ĉielo "sky".
  ["ĉiel", { pos: "adv", role: "isolated" }],
]);

export function findFunctionWord(lowercaseWord: string): FunctionWord | undefined {
  return FUNCTION_WORD_BY_TEXT.get(lowercaseWord);
}

/**
 * Returns the function word that `lowercaseWord` equals or is the plural or accusative of, and
 * the length of that word: "min" and "tiujn" give those of "mi" and "tiu".
 */
export function matchFunctionWord(
  lowercaseWord: string,
): (FunctionWord & { length: number }) | undefined {
  const baseWord = /^(.*(?:i[aeou]?|unu))(?:jn|j|n)$/.exec(lowercaseWord)?.[1] ?? lowercaseWord;
  for (const text of [lowercaseWord, baseWord]) {
    const functionWord = findFunctionWord(text);
    if (functionWord) return { ...functionWord, length: text.length };
  }
  return undefined;
}
