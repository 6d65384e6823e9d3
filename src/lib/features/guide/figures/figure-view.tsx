import type { ReactNode } from "react";
import type { GetExample } from "@/src/lib/features/guide/examples";
import type { Figure } from "@/src/lib/features/guide/guide-page";
import { AffixList } from "./affix-list";
import { ColorLegend } from "./color-legend";
import { ConversionTable } from "./conversion-table";
import { CorrelativeTable } from "./correlative-table";
import { ExampleCard, ExampleEntryList } from "./example-views";
import { SearchChips } from "./search-chips";

interface FigureViewProps {
  figure: Figure;
  getExample: GetExample;
}

export function FigureView({ figure, getExample }: FigureViewProps): ReactNode {
  switch (figure.type) {
    case "wordCard":
      return <ExampleCard title={figure.title} example={getExample(figure.word)} />;
    case "entryList":
      return <ExampleEntryList examples={figure.headwords.map(getExample)} />;
    case "affixList":
      return <AffixList affixes={figure.affixes} getExample={getExample} />;
    case "correlativeTable":
      return <CorrelativeTable getExample={getExample} />;
    case "searchChips":
      return <SearchChips queries={figure.queries} />;
    case "colorLegend":
      return <ColorLegend />;
    case "conversionTable":
      return <ConversionTable />;
  }
}
