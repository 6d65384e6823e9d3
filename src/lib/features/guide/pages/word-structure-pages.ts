import type { GuidePage } from "@/src/lib/features/guide/guide-page";

export const MORPHEME_COLORS_PAGE: GuidePage = {
  id: "morpheme-colors",
  title: "Morpheme colors",
  description: "See the parts of a word",
  icon: "morphemeColors",
  blocks: [
    `
# Words come in parts

Esperanto builds words from small parts called morphemes. Each kind has its own color and underline.
`,
    { type: "wordCard", title: "One word, part by part", word: "malsanulejo" },
    { type: "colorLegend" },
    `
## The four kinds

- **Prefix**, dashed line
  Comes before the root and changes its meaning: *mal-* makes the opposite.
- **Root**, solid line
  Carries the main idea: *san-* is about health.
- **Suffix**, dotted line
  Comes after the root: *-ul-* is a person, and *-ej-* is a place.
- **Ending**, double line
  Shows the grammar: *-o* for a noun, *-a* for an adjective, *-e* for an adverb, *-i* for a verb.

## More examples
`,
    { type: "entryList", headwords: ["lernejo", "hundido", "ekvidi"] },
    `
A part with no color is a word like *la*, or one whose root Vortero doesn’t know. Words are split automatically, so a split can be wrong.

> **Prefer plain text?**
> Turn off Morpheme colors in Settings. A word’s page still lists its parts.
`,
  ],
};

export const ROOT_FAMILIES_PAGE: GuidePage = {
  id: "root-families",
  title: "Root families",
  description: "Explore related words",
  icon: "rootFamily",
  blocks: [
    `
# One root, many words

Words that share a root form a family. Learn *san-*, and you can work out all of these.
`,
    { type: "entryList", headwords: ["sana", "sano", "malsana", "resaniĝi"] },
    `
## Open a family

1. Open a word and tap **Root family**.
2. Browse by part of speech. Your own linked entries come first, then the most common words.

## More than one root

A compound word belongs to the family of each of its roots.
`,
    { type: "entryList", headwords: ["ĉefurbo", "ĉashundo"] },
  ],
};
