import type { ReactNode } from "react";
import { SecondaryText } from "@/src/lib/components/app-text";
import { getStemParts, type Morpheme } from "@/src/lib/esperanto/morpheme";
import { explainMorphemes, summarizeMeanings } from "@/src/lib/search/morpheme-meanings";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";

interface MeaningSummaryProps {
  morphemes: readonly Morpheme[];
  isCentered?: boolean;
}

/** A line such as "sell + place", for a word of several parts. It keeps its height while it loads. */
export function MeaningSummary({ morphemes, isCentered }: MeaningSummaryProps): ReactNode {
  const { data: parts = [] } = useDatabaseQuery({
    key: ["meaningSummary", morphemes],
    dependsOn: [],
    load: ({ dictionaryRepo }) => explainMorphemes(dictionaryRepo, morphemes),
  });
  if (getStemParts(morphemes).length < 2) return null;
  return <SecondaryText isCentered={isCentered}>{summarizeMeanings(parts) || " "}</SecondaryText>;
}
