// Each function takes a search key. A key holds only letters, digits and spaces, so double quotes
// are enough to keep it from being read as FTS5 syntax.

/** Candidates are verified against the whole key, so more tokens would only add index seeks. */
const MAX_TOKEN_COUNT = 3;
const TRIGRAM_LENGTH = 3;
const TRIGRAM_COMPLETIONS = [..."abcdefghijklmnopqrstuvwxyz "];

/** Selects candidates that have the words of `key`, of which the last may be incomplete. */
export function buildWordStartExpression(key: string): string {
  const words = key.split(" ").slice(0, MAX_TOKEN_COUNT);
  return `${words.map((word) => `"${word}"`).join(" ")}*`;
}

/** Selects candidates that may contain `key`, which has at least two characters. */
export function buildSubstringExpression(key: string): string {
  const characters = [...key];
  if (characters.length < TRIGRAM_LENGTH) {
    return TRIGRAM_COMPLETIONS.map((character) => `"${key}${character}"`).join(" OR ");
  }
  const trigrams: string[] = [];
  for (let index = 0; index < characters.length; index += TRIGRAM_LENGTH) {
    const start = Math.min(index, characters.length - TRIGRAM_LENGTH);
    trigrams.push(`"${characters.slice(start, start + TRIGRAM_LENGTH).join("")}"`);
  }
  return trigrams.slice(0, MAX_TOKEN_COUNT).join(" ");
}
