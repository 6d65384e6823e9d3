/** The 28 lowercase letters, in alphabetical order. */
const ESPERANTO_LETTERS = "abcĉdefgĝhĥijĵklmnoprsŝtuŭvz";

const ESPERANTO_WORD = new RegExp(`^[${ESPERANTO_LETTERS}]+$`, "i");

export function hasOnlyEsperantoLetters(word: string): boolean {
  return ESPERANTO_WORD.test(word);
}

/**
 * Returns a key whose code unit order is Esperanto's alphabetical order. In NFD a combining mark
 * follows its base letter and sorts after "z", which puts "ĉa" after "cz" and before "d".
 */
export function toAlphabeticalKey(text: string): string {
  return text.toLowerCase().normalize("NFD");
}
