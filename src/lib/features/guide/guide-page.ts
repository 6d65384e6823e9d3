import type { IconName } from "@/src/lib/components/icon";
import type { Affix } from "@/src/lib/esperanto/affixes";

/** A part of a page that the app builds from its own data. */
export type Figure =
  | { type: "wordCard"; title: string; word: string }
  | { type: "entryList"; headwords: readonly string[] }
  | { type: "affixList"; affixes: readonly Affix[] }
  | { type: "searchChips"; queries: readonly string[] }
  | { type: "colorLegend" }
  | { type: "conversionTable" }
  | { type: "correlativeTable" };

export interface GuidePage {
  /** The last segment of the page's route. */
  id: string;
  title: string;
  /** One line for the Guide's index. */
  description: string;
  icon: IconName;
  /** Markdown strings and figures, in reading order. */
  blocks: readonly (string | Figure)[];
}
