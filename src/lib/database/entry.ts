import type { Transitivity } from "@/src/lib/esperanto/conjugation";
import type { Morpheme } from "@/src/lib/esperanto/morpheme";
import type { PartOfSpeech } from "@/src/lib/esperanto/part-of-speech";

/** "d:<id>" for a dictionary entry, "c:<uuid>" for a custom entry. */
export type EntryRef = string;

interface EntryBase {
  entryRef: EntryRef;
  eo: string;
  eoNorm: string;
  en: string[];
  pos: PartOfSpeech;
  rootId: number | null;
  morphemes: Morpheme[];
  isVerb: boolean;
  transitivity: Transitivity | null;
}

export interface DictEntry extends EntryBase {
  isCustom: false;
  id: number;
  isCommon: boolean;
}

/** What the user enters for a custom entry. */
export interface CustomEntryInput {
  eo: string;
  en: string[];
  pos: PartOfSpeech;
  rootId: number | null;
  note: string | null;
}

/** The stored fields of a custom entry. */
export interface CustomEntryRecord extends CustomEntryInput {
  id: string;
  morphemes: Morpheme[];
  createdAt: string;
  updatedAt: string;
}

export interface CustomEntry extends EntryBase, CustomEntryRecord {
  isCustom: true;
}

export type Entry = DictEntry | CustomEntry;

export interface Root {
  id: number;
  text: string;
  meaning: string;
  entryCount: number;
}

export function toDictEntryRef(id: number): EntryRef {
  return `d:${id}`;
}

export function toCustomEntryRef(id: string): EntryRef {
  return `c:${id}`;
}

/** Returns the ids of those `entryRefs` that point into the dictionary. */
export function listDictEntryIds(entryRefs: readonly EntryRef[]): number[] {
  return entryRefs.filter((ref) => /^d:\d+$/.test(ref)).map((ref) => Number(ref.slice(2)));
}

/** Returns the ids of those `entryRefs` that point to custom entries. */
export function listCustomEntryIds(entryRefs: readonly EntryRef[]): string[] {
  return entryRefs.filter((ref) => ref.startsWith("c:")).map((ref) => ref.slice(2));
}
