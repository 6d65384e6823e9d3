import type { ReactNode } from "react";
import { WordCard } from "@/src/lib/components/entries/word-card";
import { summarizeMeanings } from "@/src/lib/search/morpheme-meanings";
import type { WordAnalysis } from "@/src/lib/search/word-analysis";

export function AnalysisCard({
  analysis: { parts, ending },
}: {
  analysis: WordAnalysis;
}): ReactNode {
  return (
    <WordCard
      title="Built from parts"
      morphemes={parts}
      meaning={summarizeMeanings(parts)}
      detail={ending.meaning}
    />
  );
}
