import type { Repositories } from "@/src/lib/database/repositories";
import { lookUpWord, type WordLookup } from "@/src/lib/search/search-entries";
import { createTextConverter } from "@/src/lib/search/text-converter";
import { splitIntoTokens, type TextToken } from "./text-blocks";

// The conversion setting is about the user's own typing. A text may use any spelling system.
const READER_OPTIONS = { conversion: "auto", mode: "eo_en" } as const;

/** At the start of a sentence, a capital letter says nothing about the word. */
function getLookupText({ text, startsSentence }: TextToken): string {
  return startsSentence ? text.toLowerCase() : text;
}

function isName(token: TextToken): boolean {
  return /^\p{Lu}\p{Ll}/u.test(getLookupText(token));
}

/** Splits `blockText` into tokens and converts their X and H pairs. */
export function tokenizeBlock(repositories: Repositories, blockText: string): TextToken[] {
  const { conversion, mode } = READER_OPTIONS;
  const convertWord = createTextConverter(repositories, { conversion, context: mode });
  // Merged mode keeps the words of glosses, so "Linux" and "Bach" do not become "Linŭ" and "Baĉ".
  const convertName = createTextConverter(repositories, { conversion, context: "merged" });
  return splitIntoTokens(blockText).map((token) => {
    if (!token.isWord) return token;
    return { ...token, text: isName(token) ? convertName(token.text) : convertWord(token.text) };
  });
}

export async function lookUpToken(
  repositories: Repositories,
  token: TextToken,
): Promise<WordLookup> {
  const text = getLookupText(token);
  const lookup = await lookUpWord(repositories, {
    typedText: text,
    fieldText: text,
    ...READER_OPTIONS,
  });
  // A name is not built from parts: "Kate" is no kat-e, "like a cat".
  return isName(token) ? { ...lookup, analysis: null } : lookup;
}

/** Returns the indexes of the word tokens that have neither an entry nor an analysis. */
export async function findUnknownTokens(
  repositories: Repositories,
  tokens: readonly TextToken[],
): Promise<Set<number>> {
  const lookupByText = new Map<string, WordLookup>();
  const unknownIndexes = new Set<number>();
  for (const [index, token] of tokens.entries()) {
    if (!token.isWord) continue;
    // One lookup at a time, so that a tap never waits behind a whole block.
    const lookup =
      lookupByText.get(getLookupText(token)) ?? (await lookUpToken(repositories, token));
    lookupByText.set(getLookupText(token), lookup);
    if (lookup.results.length === 0 && !lookup.analysis) unknownIndexes.add(index);
  }
  return unknownIndexes;
}
