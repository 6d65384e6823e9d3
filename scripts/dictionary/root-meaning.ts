import { removeInfinitiveMarker, removeParentheses } from "@/src/lib/database/search-index/terms";
import { findAffix } from "@/src/lib/esperanto/affixes";
import { findFunctionWord } from "@/src/lib/esperanto/function-words";
import type { AnalyzedEntry } from "./analyzed-entries";

/** Returns the shortest wording of the entry's main sense: "to sell (goods)" gives "sell". */
function getShortSense({ glosses }: AnalyzedEntry): string {
  const sense = glosses.map(removeParentheses).find((gloss) => gloss !== "");
  return removeInfinitiveMarker(sense ?? glosses.join(", "));
}

/** Names a root after the main sense of its base word. `family` is ordered most common first. */
export function getRootMeaning(root: string, family: readonly AnalyzedEntry[]): string {
  const findWord = (endings: string[], ignoresCase = false): AnalyzedEntry | undefined =>
    family.find(({ headword }) =>
      endings.some((ending) => root + ending === (ignoresCase ? headword.toLowerCase() : headword)),
    );
  // An adverb comes late because it is derived: bon- is "good", although "bone" is more common.
  const baseWord =
    findWord(findFunctionWord(root) ? [""] : []) ??
    findWord(["o", "a", "i"]) ??
    findWord(["o", "a", "e", "oj", "aj", ""], true);
  if (baseWord) return getShortSense(baseWord);
  return findAffix(root)?.meaning ?? (family[0] ? `as in ${family[0].headword}` : "");
}
