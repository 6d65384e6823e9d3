import type { Language } from "./schema";

/** Match tiers. Lower is better. */
export const TIERS = { exact: 0, prefix: 1, wordStart: 2, substring: 3 } as const;
export type Tier = (typeof TIERS)[keyof typeof TIERS];

/** Selects the terms of one language that contain `key`. */
export interface TermFilter {
  language: Language;
  key: string;
  spelling: string;
  /** True to leave out the terms that match only without diacritics. */
  requiresSpelling: boolean;
  /** The terms that come first within a tier. A `spelled` term contains `spelling`. */
  preference: "all" | "none" | "spelled" | "verbs";
}

export interface PartialQuery {
  filters: readonly TermFilter[];
  /** Hits of later tiers may be left out. */
  lastTier: Tier;
  hitLimit: number;
}
