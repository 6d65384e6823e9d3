import type { Language } from "@/src/lib/database/search-index/schema";
import { normalizeEnglish, removeInfinitiveMarker } from "@/src/lib/database/search-index/terms";
import {
  convertHPairs,
  convertXPairs,
  type ConversionSetting,
} from "@/src/lib/esperanto/conversion";
import type { FieldInput } from "@/src/lib/esperanto/field-input";
import { cleanText, foldSpelling, normalizeSpelling } from "@/src/lib/esperanto/normalization";

export const SEARCH_MODES = ["merged", "eo_en", "en_eo"] as const;
export type SearchMode = (typeof SEARCH_MODES)[number];

export const SEARCH_MODE_LABELS: Record<SearchMode, string> = {
  merged: "Merged",
  eo_en: "EO → EN",
  en_eo: "EN → EO",
};

/** The length of the longest custom gloss. */
export const MAX_QUERY_LENGTH = 200;

export interface SearchRequest extends FieldInput {
  mode: SearchMode;
  conversion: ConversionSetting;
}

/** One way to read the query. */
export interface Reading {
  language: Language;
  spelling: string;
  key: string;
  /** True for a conversion that the field does not show: "ŝip" while it shows "ship". */
  isAlternative: boolean;
}

export interface SearchQuery {
  /** Empty when the query has no letter or digit. */
  readings: Reading[];
  /** The field's text if it starts with a capital letter, which puts "Marso" before "marso". */
  capitalizedText: string | null;
  /** True when the English reading had a leading "to ". */
  prefersVerbs: boolean;
  /** True when the last word ends with an apostrophe: "kor'". */
  isElided: boolean;
  conversion: ConversionSetting;
}

const FINAL_APOSTROPHE = /\p{L}['’ʼ]\P{L}*$/u;
/** Makes the final apostrophe a closing quotation mark: 'por' is no form of "poro". */
const OPENING_SINGLE_QUOTE = /^\P{L}*['‘‚]/u;

function toReading(language: Language, spelling: string, isAlternative: boolean): Reading {
  return { language, spelling, key: foldSpelling(spelling), isAlternative };
}

function listEsperantoReadings({ typedText, fieldText, conversion }: SearchRequest): Reading[] {
  const xConvertedText = convertXPairs(typedText);
  const texts =
    conversion === "auto"
      ? [fieldText, xConvertedText, convertHPairs(xConvertedText)]
      : [fieldText];
  return [...new Set(texts)].map((text, index) =>
    toReading("eo", normalizeSpelling(text), index > 0),
  );
}

export function parseQuery(request: SearchRequest): SearchQuery {
  const typedSpelling = normalizeEnglish(request.typedText);
  const englishSpelling = removeInfinitiveMarker(typedSpelling);
  const readings = [
    ...(request.mode === "en_eo" ? [] : listEsperantoReadings(request)),
    ...(request.mode === "eo_en" ? [] : [toReading("en", englishSpelling, false)]),
  ];
  return {
    readings: readings.filter(({ key }) => key !== ""),
    capitalizedText: /^\s*\p{Lu}/u.test(request.fieldText) ? cleanText(request.fieldText) : null,
    prefersVerbs: englishSpelling !== typedSpelling,
    isElided:
      FINAL_APOSTROPHE.test(request.fieldText) && !OPENING_SINGLE_QUOTE.test(request.fieldText),
    conversion: request.conversion,
  };
}
