import { findEnding } from "./endings";
import { matchFunctionWord } from "./function-words";
import { listWords } from "./normalization";
import type { PartOfSpeech } from "./part-of-speech";
import { isAffixHeadword } from "./tokenizer";

/** Infers the part of speech from the table of function words, then from the ending. */
export function inferPartOfSpeech(headword: string): PartOfSpeech {
  if (headword.includes(" ")) return "phrase";
  if (headword.endsWith("!")) return "interj";
  const isAbbreviation = headword.includes(".") || headword === headword.toUpperCase();
  if (isAbbreviation || isAffixHeadword(headword)) return "other";

  // The last part of a hyphenated compound has the ending: "e-poŝto".
  const word = listWords(headword.toLowerCase()).at(-1) ?? "";
  const pos = (matchFunctionWord(word) ?? findEnding(word))?.pos ?? "other";
  // A foreign name may end in any letter: "Lincoln".
  const isCapitalized = /^\p{Lu}/u.test(headword);
  return isCapitalized && pos === "other" ? "noun" : pos;
}
