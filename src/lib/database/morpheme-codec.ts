import type { Morpheme, MorphemeKind } from "@/src/lib/esperanto/morpheme";

const KIND_BY_INITIAL: Record<string, MorphemeKind> = {
  p: "prefix",
  r: "root",
  s: "suffix",
  e: "ending",
  o: "other",
};

/** Encodes each morpheme as the initial of its kind and its length: mal-san-a is "p3 r3 e1". */
export function encodeMorphemes(morphemes: readonly Morpheme[]): string {
  return morphemes.map(({ kind, text }) => `${kind.charAt(0)}${text.length}`).join(" ");
}

export function decodeMorphemes(headword: string, encodedMorphemes: string): Morpheme[] {
  let end = 0;
  return encodedMorphemes.split(" ").map((code) => {
    const start = end;
    end += Number(code.slice(1));
    const kind = KIND_BY_INITIAL[code.charAt(0)] ?? "other";
    return { text: headword.slice(start, end), kind, start, end };
  });
}
