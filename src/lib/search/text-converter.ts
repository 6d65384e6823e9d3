import { listSearchIndexes, type Repositories } from "@/src/lib/database/repositories";
import { convertInput, type ConversionOptions, type Lexicon } from "@/src/lib/esperanto/conversion";
import type { ConvertText } from "@/src/lib/esperanto/field-input";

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
  return {
    isHeadword: (text) => queryLexicons("isHeadword", text),
    startsHeadword: (text) => queryLexicons("startsHeadword", text),
    isEnglishWord: (text) => queryLexicons("isEnglishWord", text),
    startsEnglishWord: (text) => queryLexicons("startsEnglishWord", text),
  };
}

export function createTextConverter(
  repositories: Repositories,
  options: ConversionOptions,
): ConvertText {
  const lexicon = combineLexicons(repositories);
  return (typedText) => convertInput(typedText, lexicon, options);
}
