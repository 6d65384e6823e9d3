import type { ReactNode } from "react";
import { MarkdownScreen } from "@/src/lib/components/markdown/markdown-screen";

const ATTRIBUTION_MARKDOWN = `
# Built on open work

## Dictionary

- **ESPDIC, by Paul Denisowski**
  The Esperanto–English dictionary, in FreeDict’s edition epo-eng 1.0.1, maintained by Sebastian Humenda. Used under the Creative Commons Attribution 3.0 Unported license.
- [CC BY 3.0 license](https://creativecommons.org/licenses/by/3.0/)

## Our changes

- **We modified the data**
  We merged repeated entries, restored hyphens, put usage hints in parentheses, corrected errors, added missing words and reordered meanings.
- **Some of it is model-labelled**
  That means an AI model wrote or chose it and no Esperanto speaker has checked it, so it may have mistakes. This applies to the corrections, additions, main senses, first translations, transitivity of verbs, roots, root meanings and word splits.

## Word frequencies

- **FrequencyWords, by Hermit Dave**
  A list drawn from OpenSubtitles. Vortero uses its 10,000 most frequent Esperanto word forms to put common words first.
- [CC BY-SA 3.0 license](https://creativecommons.org/licenses/by-sa/3.0/)

## Fonts and icons

- **Inter**
  © 2020 The Inter Project Authors. SIL Open Font License 1.1.
- **Literata**
  © 2017 The Literata Project Authors. SIL Open Font License 1.1.
- **Material Design Icons**
  By Pictogrammers. Apache License 2.0.

## Software

- [Open-source licenses](/attribution/licenses)
`;

export function AttributionScreen(): ReactNode {
  return <MarkdownScreen title="Attribution" markdown={ATTRIBUTION_MARKDOWN} />;
}
