import type { ReactNode } from "react";
import { InfoRow } from "@/src/lib/components/controls/list-rows";
import { formatCount } from "@/src/lib/components/format-count";
import { RowGroup } from "@/src/lib/components/layout/card";
import { PageScrollView } from "@/src/lib/components/layout/screen";
import { SectionHeading } from "@/src/lib/components/layout/section-heading";
import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from "@/src/lib/features/backup/limits";

export function ImportIntroduction(): ReactNode {
  return (
    <PageScrollView>
      <SectionHeading title="Files you can choose" isFirst />
      <RowGroup>
        <InfoRow
          icon="import"
          label="A Vortero backup"
          description="Brings back custom entries, favorites, practice schedules, history and settings."
        />
        <InfoRow
          icon="file"
          label="A word list (CSV)"
          description={`Adds each row as a custom entry. Up to ${formatCount(MAX_CSV_ROW_COUNT, "row")} and ${MAX_CSV_MEGABYTES}\u00a0MB.`}
        />
      </RowGroup>
      <SectionHeading title="Your words are safe" />
      <RowGroup>
        <InfoRow
          icon="privacy"
          label="Nothing is deleted"
          description="You see what will change before anything is saved."
        />
      </RowGroup>
      <SectionHeading title="Columns of a word list" />
      <RowGroup>
        <InfoRow label="Esperanto" value="ĉefo or cxefo" />
        <InfoRow label="English" value="boss; chief" />
        <InfoRow label="Part of speech, Root, Note" value="Optional" />
      </RowGroup>
    </PageScrollView>
  );
}
