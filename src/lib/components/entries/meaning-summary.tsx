import type { ReactNode } from "react";
import { SecondaryText } from "@/src/lib/components/app-text";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import { explainMorphemes } from "@/src/lib/search/morpheme-meanings";
import { useDatabaseQuery } from "@/src/lib/stores/repositories-context";

interface MeaningSummaryProps {
  morphemes: readonly Morpheme[];
  isCentered?: boolean;
}

/** A line such as "sell + place + noun". It keeps its height while it loads. */
export function MeaningSummary({ morphemes, isCentered }: MeaningSummaryProps): ReactNode {
  const { data: parts } = useDatabaseQuery({
    key: ["meaningSummary", morphemes],
    dependsOn: [],
    load: ({ dictionaryRepo }) => explainMorphemes(dictionaryRepo, morphemes),
  });
  const summary = parts && parts.length > 1 ? parts.map(({ meaning }) => meaning).join(" + ") : " ";
  return <SecondaryText isCentered={isCentered}>{summary}</SecondaryText>;
}
