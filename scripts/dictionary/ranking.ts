import groupBy from "lodash/groupBy";
import { listTerms, type Term } from "@/src/lib/database/search-index/terms";
import { isAffixHeadword } from "@/src/lib/esperanto/tokenizer";
import type { AnalyzedEntry } from "./analyzed-entries";

// A lower cost ranks first. The unit is ln(frequencyRank): a cost of 1 offsets a factor of 2.7.
const COSTS = {
  /** Above the cost of the last listed entry. */
  unlistedEntry: 9,
  /** Per unit of the cost of an unlisted entry's rarest root. */
  rootRarity: 0.15,
  headwordCharacter: 0.05,
  phrase: 0.5,
  capitalized: 0.3,
  /** A headword that is an inflected form: "daŭrigu", "hundoj". */
  inflectedForm: 2,
  affix: 20,
  /** Per preceding main sense. */
  mainSenseIndex: 1,
  /** For any sense of an entry outside the core vocabulary. */
  nonCoreSense: 1,
  /** For a sense that the core vocabulary does not list as a main sense of its entry. */
  secondarySense: 4,
  senseIndex: 0.1,
  /** A usage hint in parentheses narrows the sense. */
  qualifiedSense: 0.5,
  /** A first translation costs this much less than the lowest-cost equal gloss. */
  firstTranslationOffset: 0.001,
};

export type GetEntryCost = (entry: AnalyzedEntry) => number;

function isInflectedForm({ morphemes, pos }: AnalyzedEntry): boolean {
  const lastMorpheme = morphemes.at(-1);
  return (
    pos !== "phrase" && lastMorpheme?.kind === "ending" && !/^([aeio]|en)$/.test(lastMorpheme.text)
  );
}

export function createEntryCostFunction(entries: readonly AnalyzedEntry[]): GetEntryCost {
  const costByRoot = new Map<string, number>();
  const getRootCost = (root: string): number => costByRoot.get(root) ?? COSTS.unlistedEntry;
  for (const { familyRoots, frequencyRank } of entries) {
    if (frequencyRank === null) continue;
    for (const root of familyRoots) {
      costByRoot.set(root, Math.min(getRootCost(root), Math.log(frequencyRank)));
    }
  }

  function getFrequencyCost({ frequencyRank, familyRoots }: AnalyzedEntry): number {
    if (frequencyRank !== null) return Math.log(frequencyRank);
    const rootCosts = familyRoots.length > 0 ? familyRoots.map(getRootCost) : [COSTS.unlistedEntry];
    return COSTS.unlistedEntry + COSTS.rootRarity * Math.max(...rootCosts);
  }

  return (entry) =>
    getFrequencyCost(entry) +
    COSTS.headwordCharacter * entry.headword.length +
    (entry.pos === "phrase" ? COSTS.phrase : 0) +
    (/^\p{Lu}/u.test(entry.headword) ? COSTS.capitalized : 0) +
    (isInflectedForm(entry) ? COSTS.inflectedForm : 0) +
    (isAffixHeadword(entry.headword) ? COSTS.affix : 0);
}

function getSenseCost({ glosses, mainSenseCount = 0 }: AnalyzedEntry, senseIndex: number): number {
  const qualifierCost = glosses[senseIndex]?.includes("(") ? COSTS.qualifiedSense : 0;
  if (senseIndex < mainSenseCount) return qualifierCost + COSTS.mainSenseIndex * senseIndex;
  const baseCost = mainSenseCount > 0 ? COSTS.secondarySense : COSTS.nonCoreSense;
  return qualifierCost + baseCost + COSTS.senseIndex * senseIndex;
}

interface CostedTerm extends Term {
  cost: number;
}

/** Lowers the cost of each first translation below that of every equal gloss. */
function promoteFirstTranslations(
  terms: readonly CostedTerm[],
  firstEntryIdByEnglish: ReadonlyMap<string, number>,
): void {
  const listedGlossTerms = terms.filter(
    ({ senseIndex, spelling }) => senseIndex !== null && firstEntryIdByEnglish.has(spelling),
  );
  for (const [english, equalTerms] of Object.entries(groupBy(listedGlossTerms, "spelling"))) {
    const lowestCost = Math.min(...equalTerms.map(({ cost }) => cost));
    const term = equalTerms.find(({ entryId }) => entryId === firstEntryIdByEnglish.get(english));
    if (term) term.cost = lowestCost - COSTS.firstTranslationOffset;
  }
}

/** Lists the headword and gloss terms of all entries in one order, best first. */
export function rankTerms(
  entries: readonly AnalyzedEntry[],
  getEntryCost: GetEntryCost,
  firstEntryIdByEnglish: ReadonlyMap<string, number>,
): Term[] {
  const terms = entries.flatMap((entry) => {
    const entryCost = getEntryCost(entry);
    return listTerms(entry.id, { eo: entry.headword, en: entry.glosses, pos: entry.pos }).map(
      (term) => ({
        ...term,
        cost: entryCost + (term.senseIndex === null ? 0 : getSenseCost(entry, term.senseIndex)),
      }),
    );
  });
  promoteFirstTranslations(terms, firstEntryIdByEnglish);
  return terms.sort((first, second) => first.cost - second.cost);
}
