import partition from "lodash/partition";
import { AFFIXES } from "@/src/lib/esperanto/affixes";
import type { GuidePage } from "@/src/lib/features/guide/guide-page";

const [TECHNICAL_AFFIXES, COMMON_AFFIXES] = partition(AFFIXES, ({ isTechnical }) => isTechnical);

export const AFFIXES_PAGE: GuidePage = {
  id: "affixes",
  title: "Affixes",
  description: "Prefixes and suffixes",
  icon: "affixes",
  blocks: [
    `
# Parts to build with

An affix can join any root where it makes sense, so each one you learn gives you many words.

## Prefixes
`,
    { type: "affixList", affixes: COMMON_AFFIXES.filter(({ kind }) => kind === "prefix") },
    "## Suffixes",
    { type: "affixList", affixes: COMMON_AFFIXES.filter(({ kind }) => kind === "suffix") },
    "## Scientific and unofficial",
    { type: "affixList", affixes: TECHNICAL_AFFIXES },
  ],
};

export const CORRELATIVES_PAGE: GuidePage = {
  id: "correlatives",
  title: "Correlatives",
  description: "Who, what, where, when",
  icon: "correlatives",
  blocks: [
    `
# 45 words, one pattern

Join a beginning to an ending: *ĉi-* (every) and *-am* (time) make *ĉiam*, “always.” Scroll sideways if you don’t see all five beginnings.
`,
    { type: "correlativeTable" },
    `
## Good to know

- **Plurals and objects**
  Words in *-u* and *-a* take *-j* and *-n*, as in *tiujn*. Words in *-o* take only *-n*.
- **Direction**
  Words in *-e* take *-n* for movement: *kien* is “where to.”
- **This and here**
  The separate word *ĉi* brings things closer: *ĉi tiu* is “this one,” and *ĉi tie* is “here.”
`,
  ],
};
