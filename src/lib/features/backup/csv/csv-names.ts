import {
  PART_OF_SPEECH_LABELS,
  PARTS_OF_SPEECH,
  type PartOfSpeech,
} from "@/src/lib/esperanto/part-of-speech";
import { CSV_FIELDS, FIELD_TITLES, type CsvField } from "./csv-cells";

const FIELD_ALIASES: Record<CsvField, string> = {
  eo: "esperanto word, headword, word, term, front, vorto, kapvorto, esperante",
  en: "english meaning, english translation, english word, meaning, gloss, glosses, translation, definition, back, angla, angle, signifo, traduko",
  pos: "word class, word type, type, vortospeco, vortspeco",
  root: "root family, radiko",
  note: "comment, remark, example, noto, notoj",
};

const PART_OF_SPEECH_ALIASES: Record<PartOfSpeech, string> = {
  noun: "n, proper noun, substantivo",
  verb: "v, vb, vt, vi, vtr, transitive verb, intransitive verb, verbo",
  adj: "a, adjektivo",
  adv: "adverbo",
  prep: "prepozicio",
  conj: "konjunkcio",
  pron: "pronomo",
  num: "number, numeralo",
  interj: "int, intj, exclamation, interjekcio",
  particle: "partikulo",
  phrase: "phr, expression, idiom, esprimo, frazo",
  other: "affix, prefix, suffix, article, abbreviation",
};

/** Ignores case, spaces, punctuation, numbering and a plural s: "Meanings" equals "meaning_2". */
function toNameKey(name: string): string {
  return name.toLowerCase().replace(/\P{L}/gu, "").replace(/s$/, "");
}

function indexByName<Value extends string>(
  values: readonly Value[],
  listNames: (value: Value) => string[],
): Map<string, Value> {
  return new Map(
    values.flatMap((value) => [value, ...listNames(value)].map((name) => [toNameKey(name), value])),
  );
}

const FIELD_BY_NAME = indexByName(CSV_FIELDS, (field) => [
  FIELD_TITLES[field],
  ...FIELD_ALIASES[field].split(", "),
]);

const PART_OF_SPEECH_BY_NAME = indexByName(PARTS_OF_SPEECH, (pos) => [
  PART_OF_SPEECH_LABELS[pos].name,
  ...PART_OF_SPEECH_ALIASES[pos].split(", "),
]);

export function findField(columnName: string): CsvField | undefined {
  return FIELD_BY_NAME.get(toNameKey(columnName));
}

/** True when `columnName` is the title that an export gives `field`, rather than an alias. */
export function isFieldTitle(columnName: string, field: CsvField): boolean {
  return toNameKey(columnName) === toNameKey(FIELD_TITLES[field]);
}

export function findPartOfSpeech(name: string): PartOfSpeech | undefined {
  return PART_OF_SPEECH_BY_NAME.get(toNameKey(name));
}
