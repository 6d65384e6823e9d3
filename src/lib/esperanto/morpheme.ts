export type MorphemeKind = "prefix" | "root" | "suffix" | "ending" | "other";

export interface MorphemePart {
  text: string;
  kind: MorphemeKind;
}

export interface Morpheme extends MorphemePart {
  start: number;
  /** Exclusive offset. */
  end: number;
}

/** Adds offsets to consecutive `parts`. */
export function toMorphemes(parts: readonly MorphemePart[]): Morpheme[] {
  let end = 0;
  return parts.map(({ text, kind }) => {
    const start = end;
    end += text.length;
    return { text, kind, start, end };
  });
}

export function joinMorphemes(parts: readonly MorphemePart[]): string {
  return parts.map(({ text }) => text).join("");
}

/** Returns `parts` without the final grammatical ending. */
export function getStemParts(parts: readonly MorphemePart[]): readonly MorphemePart[] {
  return parts.at(-1)?.kind === "ending" ? parts.slice(0, -1) : parts;
}

/** Returns the lowercase text of each root in `parts`, in order. */
export function listRootTexts(parts: readonly MorphemePart[]): string[] {
  return parts.filter(({ kind }) => kind === "root").map(({ text }) => text.toLowerCase());
}
