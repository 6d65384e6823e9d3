import type { GuidePage } from "./guide-page";
import { AFFIXES_PAGE, CORRELATIVES_PAGE } from "./pages/reference-pages";
import { READER_PAGE, SEARCH_MODES_PAGE, TYPING_PAGE } from "./pages/search-pages";
import { BACKUPS_PAGE, CUSTOM_ENTRIES_PAGE, PRACTICE_PAGE } from "./pages/user-data-pages";
import { MORPHEME_COLORS_PAGE, ROOT_FAMILIES_PAGE } from "./pages/word-structure-pages";

export const GUIDE_SECTIONS: readonly { title: string; pages: readonly GuidePage[] }[] = [
  { title: "Finding words", pages: [SEARCH_MODES_PAGE, TYPING_PAGE, READER_PAGE] },
  { title: "How words are built", pages: [MORPHEME_COLORS_PAGE, ROOT_FAMILIES_PAGE] },
  { title: "Your words", pages: [CUSTOM_ENTRIES_PAGE, PRACTICE_PAGE, BACKUPS_PAGE] },
  { title: "Reference", pages: [AFFIXES_PAGE, CORRELATIVES_PAGE] },
];

export function findGuidePage(pageId: string): GuidePage | undefined {
  return GUIDE_SECTIONS.flatMap(({ pages }) => pages).find(({ id }) => id === pageId);
}
