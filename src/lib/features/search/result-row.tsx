import { memo, type ReactNode } from "react";
import { StrongText } from "@/src/lib/components/app-text";
import { Badge } from "@/src/lib/components/badge";
import { EntryRow } from "@/src/lib/components/entries/entry-row";
import type { OpenEntry } from "@/src/lib/components/hooks/use-open-entry";
import { describeInflection, type SearchResult } from "@/src/lib/search/search-result";

/** A longer lead-in would push the match out of the one-line gloss. */
const MAX_LEAD_IN_LENGTH = 20;

interface MatchedGlossProps {
  senses: readonly string[];
  senseIndex: number;
  matchedText: string;
}

/** Lists the matched sense first, with the match in bold, or all of it if its spelling differs. */
function MatchedGloss({ senses, senseIndex, matchedText }: MatchedGlossProps): ReactNode {
  const sense = senses[senseIndex] ?? "";
  const offset = sense.toLowerCase().indexOf(matchedText);
  const [start, end] = offset < 0 ? [0, sense.length] : [offset, offset + matchedText.length];
  const leadIn = sense.slice(0, start);
  const otherSenses = senses.filter((_, index) => index !== senseIndex);
  return (
    <>
      {leadIn.length > MAX_LEAD_IN_LENGTH ? `…${leadIn.slice(-MAX_LEAD_IN_LENGTH)}` : leadIn}
      <StrongText>{sense.slice(start, end)}</StrongText>
      {[sense.slice(end), ...otherSenses].join(", ")}
    </>
  );
}

const ESPERANTO_BADGE = <Badge label="EO" />;
const ENGLISH_BADGE = <Badge label="EN" tone="neutral" />;

interface ResultRowProps {
  result: SearchResult;
  /** The query, read as English, in lowercase. */
  englishQuery: string;
  onOpen: OpenEntry;
}

export const ResultRow = memo(function ResultRow({
  result,
  englishQuery,
  onOpen,
}: ResultRowProps): ReactNode {
  const { entry, senseIndex, inflection } = result;
  const rowProps = { entry, reason: describeInflection(result), onOpen };
  if (senseIndex === null) {
    return <EntryRow {...rowProps} trailing={ESPERANTO_BADGE} trailingLabel="Esperanto match" />;
  }
  const matchedText = inflection?.lemma ?? englishQuery;
  return (
    <EntryRow
      {...rowProps}
      gloss={<MatchedGloss senses={entry.en} senseIndex={senseIndex} matchedText={matchedText} />}
      trailing={ENGLISH_BADGE}
      trailingLabel="English match"
    />
  );
});
