import { formatCount } from "@/src/lib/components/format-count";
import { MAX_CSV_MEGABYTES, MAX_CSV_ROW_COUNT } from "@/src/lib/features/backup/limits";
import { MAX_GLOSS_COUNT } from "@/src/lib/features/custom-entries/custom-entry-schema";
import type { GuidePage } from "@/src/lib/features/guide/guide-page";
import { MAX_ROUND_SIZE } from "@/src/lib/features/practice/scheduler";

export const CUSTOM_ENTRIES_PAGE: GuidePage = {
  id: "custom-entries",
  title: "Custom entries",
  description: "Add words of your own",
  icon: "customEntries",
  blocks: [
    `
# Add what’s missing

Slang, new words, your own inventions: Vortero splits them into parts like any other word.
`,
    { type: "wordCard", title: "A word you could add", word: "katbildemulo" },
    `
## Add an entry

1. On the **Custom** tab, tap **+**.
2. Type the word and up to ${MAX_GLOSS_COUNT} English meanings. The ending suggests the part of speech.
3. If you like, pick a **Root family** and write a note. Then tap **Save**.

## Good to know

- **In Search**
  Your entries have a “custom” badge, and come before dictionary words that match equally well.
- **Edit or delete**
  Open the entry and scroll to the end. Deleting also removes it from Favorites and History.
- **The same word twice**
  You can add a word the dictionary already has, but only once for each part of speech.

## Try it

- [Add a word](/editor)
`,
  ],
};

export const PRACTICE_PAGE: GuidePage = {
  id: "practice",
  title: "Practice",
  description: "Learn with flashcards",
  icon: "practice",
  blocks: [
    `
# Make words stick

Every favorite is a flashcard. The better you know it, the less often it comes back.

1. Tap the **star** on the words you want to learn.
2. On the **Favorites** tab, tap **Start** and pick a direction. A round has up to ${MAX_ROUND_SIZE} cards.
3. Think of the translation, tap **Show answer**, and grade yourself.

## The four grades

- **Again**
  You forgot. The card is due again in minutes.
- **Hard**
  You got it, but it was a struggle.
- **Good**
  You remembered after a moment.
- **Easy**
  You knew it at once.

> **Stop whenever you like**
> Each grade is saved at once, and there are no streaks or reminders. If nothing is due, tap Practice anyway.

Removing a star also removes the word’s practice schedule.

## Try it

- [Open Practice](/practice)
`,
  ],
};

export const BACKUPS_PAGE: GuidePage = {
  id: "backups",
  title: "Backups",
  description: "Save, restore and import",
  icon: "export",
  blocks: [
    `
# Keep a copy

Vortero has no account, so your words live on this device. Save a backup from Settings now and then, and keep it somewhere else.

## Save a file

- **Backup**
  One JSON file with your custom entries, favorites, practice schedules, history and settings.
- **Word list**
  A CSV file of your favorites or custom entries, for Anki or a spreadsheet.
- [Back up or export](/export)

## Open a file

- **Restore a backup**
  Restoring deletes nothing and keeps your newer edits.
- **Import a word list**
  Each row becomes a custom entry. Duplicates and rows with problems are listed and skipped.
- [Restore or import](/import)

> **No surprises**
> A preview shows what will change before anything is saved.

## Make your own word list

1. Name two columns **Esperanto** and **English**. You can also add Part of speech, Root and Note.
2. Put one word on each row, with semicolons between its meanings. X-system spelling is fine.
3. Save it as **CSV UTF-8**, with at most ${formatCount(MAX_CSV_ROW_COUNT, "row")} and ${MAX_CSV_MEGABYTES} MB.
`,
  ],
};
