import { create } from "zustand";

/** About ten pages. A phone's text field becomes slow to edit beyond that. */
export const MAX_READER_TEXT_LENGTH = 20_000;

interface ReaderState {
  text: string;
  isEditing: boolean;
}

/** Outlives the Reader screen, so the text is still there after leaving it. */
export const useReaderStore = create<ReaderState>(() => ({ text: "", isEditing: true }));

export function isReadableText(text: string): boolean {
  return text.length <= MAX_READER_TEXT_LENGTH && text.trim() !== "";
}

export function editReaderText(text: string): void {
  useReaderStore.setState({ text, isEditing: true });
}

/** Shows `text` for reading. An empty or overlong text opens in the editor instead. */
export function showReaderText(text: string): void {
  useReaderStore.setState({ text, isEditing: !isReadableText(text) });
}
