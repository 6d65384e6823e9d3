/** A line of the text, or a part of a long line. The list renders only the visible blocks. */
export interface TextBlock {
  /** The offset in the whole text. */
  start: number;
  text: string;
  /** True after an empty line. */
  startsParagraph: boolean;
}

export interface TextToken {
  text: string;
  isWord: boolean;
  startsSentence: boolean;
}

/** About one screen of text, which bounds the work before the first paint. */
const MAX_BLOCK_LENGTH = 600;

const BLOCK = new RegExp(
  [
    `\\S.{0,${MAX_BLOCK_LENGTH}}$`,
    // A longer line is cut after a sentence, or else after a word, or else anywhere.
    `\\S.{0,${MAX_BLOCK_LENGTH}}[.!?]["”»]?(?=\\s)`,
    `\\S.{0,${MAX_BLOCK_LENGTH}}(?=\\s)`,
    `\\S{1,${MAX_BLOCK_LENGTH}}`,
  ].join("|"),
  "gmu",
);

/** Only this much is split before the first paint. */
export const FIRST_SCREEN_TEXT_LENGTH = 1500;

/** Splits `text`, up to and including the block that reaches `endOffset`. */
export function splitIntoBlocks(text: string, endOffset = text.length): TextBlock[] {
  const blocks: TextBlock[] = [];
  let previousEnd = 0;
  for (const match of text.matchAll(BLOCK)) {
    const startsParagraph = previousEnd > 0 && /\n\s*\n/.test(text.slice(previousEnd, match.index));
    blocks.push({ start: match.index, text: match[0], startsParagraph });
    previousEnd = match.index + match[0].length;
    if (previousEnd >= endOffset) break;
  }
  return blocks;
}

// A word may hold soft hyphens, and may end with the apostrophe of elision: "l'", "kor'".
const WORD = /(\p{L}[\p{L}\p{M}\p{Cf}]*['’]?)/u;

/** Splits `text` into words and the text between them, which concatenate to `text`. */
export function splitIntoTokens(text: string): TextToken[] {
  // A split on a capturing group puts the captured words at the odd indexes.
  return text.split(WORD).map((tokenText, index, texts) => ({
    text: tokenText,
    isWord: index % 2 === 1,
    startsSentence: index === 1 || /[.!?:…]/.test(texts[index - 1] ?? ""),
  }));
}
