import { listSearchIndexes, type Repositories } from "@/src/lib/database/repositories";
import { convertInput, type ConversionOptions, type Lexicon } from "@/src/lib/esperanto/conversion";
import type { ConvertText } from "@/src/lib/esperanto/field-input";
import { isEnglishForm } from "./english/base-words";

/** Combines the words of dictionary and custom entries. */
function combineLexicons(repositories: Repositories): Lexicon {
  function queryLexicons(method: keyof Lexicon, text: string): boolean {
    return listSearchIndexes(repositories).some(({ lexicon }) => {
      try {
        return lexicon[method](text);
      } catch {
        // A read error must not drop a keystroke. The search that follows reports it.
        return false;
      }
    });
  }
  const isEnglishWord = (text: string): boolean => queryLexicons("isEnglishWord", text);
  return {
    isHeadword: (text) => queryLexicons("isHeadword", text),
    startsHeadword: (text) => queryLexicons("startsHeadword", text),
    isEnglishWord,
    // No gloss has "chefs" or "tuxedos", which must not become "ĉefs" and "tŭedos".
    startsEnglishWord: (text) =>
      queryLexicons("startsEnglishWord", text) || isEnglishForm(text, { isEnglishWord }),
  };
}

export function createTextConverter(
  repositories: Repositories,
  options: ConversionOptions,
): ConvertText {
  const lexicon = combineLexicons(repositories);
  return (typedText) => convertInput(typedText, lexicon, options);
}
