import { findAffix } from "./affixes";
import { hasOnlyEsperantoLetters } from "./alphabet";
import { findEnding } from "./endings";
import { findFunctionWord, matchFunctionWord } from "./function-words";
import { toMorphemes, type Morpheme, type MorphemePart } from "./morpheme";
import { listWords } from "./normalization";
import { MAX_ROOT_LENGTH, splitStem, type RootTable } from "./stem-splitter";

/** True for the headword of an affix entry, such as "-ej-", "mal-" or "-oj". */
export function isAffixHeadword(headword: string): boolean {
  return /^-\p{L}+-?$|^\p{L}+-$/u.test(headword);
}

function getStemLength(word: string): number {
  const functionWord = matchFunctionWord(word);
  if (functionWord) return functionWord.length;
  const endingLength = findEnding(word)?.text.length ?? 0;
  return endingLength < word.length ? word.length - endingLength : word.length;
}

function splitWord(word: string, rootTable: RootTable): MorphemePart[] {
  if (findFunctionWord(word)?.role === "isolated") return [{ text: word, kind: "other" }];
  const stem = word.slice(0, getStemLength(word));
  const stemParts = splitStem(stem, rootTable) ?? [{ text: stem, kind: "other" }];
  const ending = word.slice(stem.length);
  return ending ? [...stemParts, { text: ending, kind: "ending" }] : stemParts;
}

/** Splits a word that precedes a hyphen, which may be a bare root: "radi" in "radi-aktiva". */
function splitCompoundStart(word: string, rootTable: RootTable): MorphemePart[] {
  const isPrefix = findAffix(word)?.kind === "prefix" || findFunctionWord(word)?.role === "prefix";
  if (isPrefix) return [{ text: word, kind: "prefix" }];
  if (rootTable.weightByRoot.has(word)) return [{ text: word, kind: "root" }];
  return splitWord(word, rootTable);
}

/** Splits the letters of a suffix or ending entry: "-ej-", "-oj", "-inta". */
function splitSuffixEntry(word: string, rootTable: RootTable): MorphemePart[] {
  if (findEnding(word)?.text === word && !findAffix(word)) return [{ text: word, kind: "ending" }];
  const affix = findAffix(word) ?? findAffix(word.slice(0, getStemLength(word)));
  if (!affix) return splitWord(word, rootTable);
  const ending = word.slice(affix.text.length);
  return ending ? [affix, { text: ending, kind: "ending" }] : [affix];
}

/**
 * Splits a word or phrase into morphemes, which concatenate to `text`. Spaces, punctuation and
 * stems without a known root have the kind "other".
 */
export function tokenizeText(text: string, rootTable: RootTable): Morpheme[] {
  const tokens = text.match(/\p{L}+|\P{L}+/gu) ?? [];
  const isSuffixEntry = isAffixHeadword(text) && text.startsWith("-");
  const parts = tokens.flatMap((token, index): MorphemePart[] => {
    if (!hasOnlyEsperantoLetters(token)) return [{ text: token, kind: "other" }];
    const word = token.toLowerCase();
    if (isSuffixEntry) return splitSuffixEntry(word, rootTable);
    if (tokens[index + 1] === "-") return splitCompoundStart(word, rootTable);
    return splitWord(word, rootTable);
  });
  // Restores the case of `text`.
  return toMorphemes(parts).map((morpheme) => ({
    ...morpheme,
    text: text.slice(morpheme.start, morpheme.end),
  }));
}

/** Lists every key that `tokenizeText` can look up in a `RootTable` for `text`. */
export function listRootTableKeys(text: string): string[] {
  const keys: string[] = [];
  for (const word of listWords(text.toLowerCase())) {
    keys.push(word.slice(0, getStemLength(word)));
    for (let start = 0; start < word.length; start++) {
      const maxEnd = Math.min(word.length, start + MAX_ROOT_LENGTH);
      for (let end = start + 2; end <= maxEnd; end++) keys.push(word.slice(start, end));
    }
  }
  return keys;
}
