import { formatCount } from "@/src/lib/components/format-count";
import type { GuidePage } from "@/src/lib/features/guide/guide-page";
import { MAX_RESULT_COUNT } from "@/src/lib/search/search-result";
import { SEARCH_MODE_LABELS } from "@/src/lib/search/search-query";
import { MAX_READER_TEXT_LENGTH } from "@/src/lib/stores/reader-store";

export const SEARCH_MODES_PAGE: GuidePage = {
  id: "search-modes",
  title: "Search modes",
  description: "Both languages, or just one",
  icon: "searchMode",
  blocks: [
    `
# One field, two languages

Pick a mode below the search field. **Default mode** in Settings is the one you start with.

- **${SEARCH_MODE_LABELS.merged}**
  Searches both languages at once. An EO or EN badge shows which one matched.
- **${SEARCH_MODE_LABELS.eo_en}**
  Searches Esperanto words only.
- **${SEARCH_MODE_LABELS.en_eo}**
  Searches English meanings only.

## Type a word as you met it

*Manĝis* finds *manĝi*, and “mice” finds *muso*. If a word isn’t listed but its parts are, Vortero adds them up for you.
`,
    { type: "wordCard", title: "Built from parts", word: "hundidetojn" },
    `
## What comes first

Exact matches lead, then words that start with your text, then those that contain it. You see the best ${MAX_RESULT_COUNT}.

## Try a search
`,
    { type: "searchChips", queries: ["manĝis", "mice", "hundidetojn"] },
  ],
};

export const TYPING_PAGE: GuidePage = {
  id: "typing",
  title: "X and H typing",
  description: "Type ĉ on any keyboard",
  icon: "conversion",
  blocks: [
    `
# Any keyboard will do

Six letters have an accent. Type **x** or **h** after the plain letter: *cxefo* becomes *ĉefo*. Capitals work too.
`,
    { type: "conversionTable" },
    `
> **In a hurry?**
> Leave the accents out. *Cielo* still finds *ĉielo*.

## Input conversion in Settings

- **Auto X+H**
  Takes both systems and checks the dictionary: *shipo* becomes *ŝipo*, but “church” and *flughaveno* stay as they are.
- **X only, H only**
  Converts every pair of that system, even in English words.
- **Off**
  Keeps your text as you type it.

In ${SEARCH_MODE_LABELS.en_eo} mode, nothing is converted.

## Try a search
`,
    { type: "searchChips", queries: ["cxefo", "shipo", "cielo"] },
  ],
};

export const READER_PAGE: GuidePage = {
  id: "reader",
  title: "Reader",
  description: "Read a text word by word",
  icon: "reader",
  blocks: [
    `
# Tap as you read

Look up the words of a message, an article or a song without leaving the text.

1. Open the **Reader** with the first icon at the top of Search.
2. Tap **Paste**, or type an Esperanto text and tap **Read**.
3. Tap any word for its parts, form and meaning. Tap the star to save it.
`,
    { type: "wordCard", title: "Even words that aren’t listed", word: "anasidetoj" },
    `
## Good to know

- **Any spelling**
  Accents, the X-system and the H-system all work, for up to ${formatCount(MAX_READER_TEXT_LENGTH, "character")}.
- **Underlined words**
  Vortero doesn’t know these. Tap one to add it as a custom entry.
- **From another app**
  Share text to Vortero. One word opens in Search, and more open in the Reader.

## Try it

- [Open the Reader](/reader)
`,
  ],
};
