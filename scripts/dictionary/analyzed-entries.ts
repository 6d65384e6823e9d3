import uniq from "lodash/uniq";
import { isInfinitive } from "@/src/lib/esperanto/conjugation";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import type { PartOfSpeech } from "@/src/lib/esperanto/part-of-speech";
import { inferPartOfSpeech } from "@/src/lib/esperanto/part-of-speech-inference";
import { listFamilyRoots } from "@/src/lib/esperanto/root-families";
import { tokenizeText } from "@/src/lib/esperanto/tokenizer";
import { computeFrequencyRanks } from "./frequency";
import { addInfinitiveMarkers } from "./infinitive-markers";
import type { SourceData } from "./source-data";
import type { SourceEntry } from "./source-entries";
import { createRootTable } from "./source-roots";

export interface AnalyzedEntry extends SourceEntry {
  pos: PartOfSpeech;
  morphemes: Morpheme[];
  /** The roots whose families the entry belongs to, in order of occurrence. */
  familyRoots: string[];
  /** Null when the frequency list has no form of the entry. */
  frequencyRank: number | null;
  isCommon: boolean;
}

/** The number of entries that carry the "common" mark. */
const COMMON_ENTRY_COUNT = 2000;

export function analyzeEntries(source: SourceData): AnalyzedEntry[] {
  const rootTable = createRootTable(source.roots, source.exceptionByStem);
  const frequencyRankById = computeFrequencyRanks(source.entries, source.frequentForms);
  return source.entries.map((entry) => {
    const pos = inferPartOfSpeech(entry.headword);
    const morphemes = tokenizeText(entry.headword, rootTable);
    const frequencyRank = frequencyRankById.get(entry.id) ?? null;
    return {
      ...entry,
      glosses: isInfinitive(entry.headword, pos)
        ? uniq(addInfinitiveMarkers(entry.glosses))
        : entry.glosses,
      pos,
      morphemes,
      familyRoots: listFamilyRoots(morphemes, pos),
      frequencyRank,
      isCommon: frequencyRank !== null && frequencyRank <= COMMON_ENTRY_COUNT,
    };
  });
}
