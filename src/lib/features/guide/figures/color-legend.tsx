import type { ReactNode } from "react";
import { InfoRow } from "@/src/lib/components/controls/list-rows";
import { RowGroup } from "@/src/lib/components/layout/card";
import { MorphemeLegend } from "@/src/lib/components/morphemes/morpheme-legend";
import { useSettings } from "@/src/lib/stores/settings-store";

/** The legend, with a notice when the page's examples cannot show its colors. */
export function ColorLegend(): ReactNode {
  const hasColors = useSettings((settings) => settings.morphemeColors);
  return (
    <RowGroup>
      <MorphemeLegend />
      {!hasColors && (
        <InfoRow
          icon="morphemeColors"
          label="Morpheme colors are off"
          description="Turn them on in Settings to see these examples in color."
        />
      )}
    </RowGroup>
  );
}
