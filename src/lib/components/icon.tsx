import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from "@react-native-vector-icons/material-design-icons";
import type { ReactNode } from "react";
import type { ColorName } from "@/src/lib/theme/palettes";
import { usePalette } from "@/src/lib/theme/use-palette";

const GLYPH_BY_PURPOSE = {
  add: "plus",
  affixes: "puzzle-outline",
  attribution: "information-outline",
  back: "arrow-left",
  clear: "close-circle",
  conjugation: "table-large",
  conversion: "keyboard-outline",
  copy: "content-copy",
  correlatives: "view-grid-outline",
  customEntries: "notebook-edit-outline",
  delete: "trash-can-outline",
  dictionary: "book-open-variant-outline",
  dictionaryError: "book-alert-outline",
  disclosure: "chevron-right",
  done: "check-circle-outline",
  edit: "pencil-outline",
  error: "alert-circle-outline",
  export: "tray-arrow-up",
  externalLink: "open-in-new",
  favorite: "star",
  favoriteOutline: "star-outline",
  file: "file-document-outline",
  guide: "book-open-outline",
  help: "help-circle-outline",
  history: "history",
  import: "tray-arrow-down",
  license: "scale-balance",
  morphemeColors: "palette-outline",
  notFound: "book-search-outline",
  partOfSpeech: "tag-outline",
  paste: "content-paste",
  practice: "cards-outline",
  privacy: "shield-check-outline",
  reader: "text-box-search-outline",
  remove: "close",
  rootFamily: "family-tree",
  search: "magnify",
  searchMode: "swap-horizontal",
  selected: "check",
  settings: "cog-outline",
  share: "share-variant-outline",
  theme: "theme-light-dark",
  version: "cellphone",
  warning: "alert-outline",
} satisfies Record<string, MaterialDesignIconsIconName>;

export type IconName = keyof typeof GLYPH_BY_PURPOSE;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, color = "secondaryText", size = 24 }: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={GLYPH_BY_PURPOSE[name]}
      color={palette[color]}
      size={size}
    />
  );
}
