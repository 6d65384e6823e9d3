/** Senses that take no "to": modals, phrases that start with another word class, participles. */
const NO_INFINITIVE =
  /^([^a-z]|(to|can|may|must|ought|should|will|not|the|in|on|\w*[aeiou]\w*(ing|[^e]ed))\b)/;

/** ESPDIC writes "to" only before the first sense of a verb. This writes it before each. */
export function addInfinitiveMarkers(glosses: readonly string[]): string[] {
  const hasMarker = glosses.some((gloss) => gloss.startsWith("to "));
  return glosses.map((gloss) => (hasMarker && !NO_INFINITIVE.test(gloss) ? `to ${gloss}` : gloss));
}
