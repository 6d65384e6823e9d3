import { findAffix, type Affix } from "./affixes";
import { findFunctionWord } from "./function-words";
import type { MorphemeKind, MorphemePart } from "./morpheme";

/** The curated data that the tokenizer needs. All keys are lowercase. */
export interface RootTable {
  weightByRoot: ReadonlyMap<string, number>;
  /** The morpheme texts of each stem whose lowest-cost split is wrong. */
  exceptionByStem: ReadonlyMap<string, readonly string[]>;
}

/** The build rejects a longer root, so no longer substring of a stem needs a lookup. */
export const MAX_ROOT_LENGTH = 24;

// Every part has a cost, so one long root beats several short parts. A root costs
// COSTS.root - ln(weight).
const COSTS = {
  root: 11,
  functionWordOrSuffixAsRoot: 8,
  // Keeps "malebla" as prefix + root instead of root + suffix.
  prefixAsRoot: 10,
  prefix: 5,
  suffix: 4,
  rareSuffix: 6.5,
  technicalAffix: 7.5,
};

/** These also spell a linking o and the start of a root: "servoponto" is not serv-op-ont-o. */
const RARE_SUFFIXES = new Set(["ont", "op", "ot"]);

/** Endings inside a compound: dormoĉambro, unuafoje, multekosta, supreniri, sindefendo. */
const LINKING_ENDING_COSTS = new Map([
  ["o", 4],
  ["en", 4.9],
  ["a", 6],
  ["e", 6],
  ["i", 8],
  ["n", 8],
]);

interface PartOption {
  kind: MorphemeKind;
  cost: number;
}

interface Split {
  parts: MorphemePart[];
  cost: number;
}

/** The cheapest splits of the start of a stem. A `complete` split ends with a root or suffix. */
interface SplitPair {
  complete?: Split;
  awaitingRoot?: Split;
}

/** True for an affix whose letters occur by accident more often than as that affix. */
export function isRareAffix(text: string): boolean {
  return RARE_SUFFIXES.has(text) || (findAffix(text)?.isTechnical ?? false);
}

function getAffixCost({ text, kind, isTechnical }: Affix): number {
  if (isTechnical) return COSTS.technicalAffix;
  return RARE_SUFFIXES.has(text) ? COSTS.rareSuffix : COSTS[kind];
}

function getRootCost(text: string, weight: number): number {
  const affix = findAffix(text);
  if (affix?.kind === "prefix") return COSTS.prefixAsRoot;
  const role = findFunctionWord(text)?.role;
  if (affix || role === "root" || role === "prefix") return COSTS.functionWordOrSuffixAsRoot;
  return COSTS.root - Math.log(weight);
}

function listPartOptions(text: string, rootTable: RootTable): PartOption[] {
  const options: PartOption[] = [];
  const weight = rootTable.weightByRoot.get(text);
  if (weight !== undefined) options.push({ kind: "root", cost: getRootCost(text, weight) });

  const affix = findAffix(text);
  if (affix) options.push({ kind: affix.kind, cost: getAffixCost(affix) });
  if (findFunctionWord(text)?.role === "prefix") {
    options.push({ kind: "prefix", cost: COSTS.prefix });
  }

  const linkingCost = LINKING_ENDING_COSTS.get(text);
  if (linkingCost !== undefined) options.push({ kind: "ending", cost: linkingCost });
  return options;
}

/** Appends a part to each split of `source` that it may follow. `target` keeps the cheapest. */
function extendSplits(
  source: SplitPair,
  target: SplitPair,
  text: string,
  option: PartOption,
): void {
  const { kind } = option;
  const needsPrecedingRoot = kind === "suffix" || kind === "ending";
  const state = kind === "root" || kind === "suffix" ? "complete" : "awaitingRoot";
  const splits = needsPrecedingRoot ? [source.complete] : [source.complete, source.awaitingRoot];
  for (const split of splits) {
    if (!split) continue;
    const cost = split.cost + option.cost;
    if (cost < (target[state]?.cost ?? Infinity)) {
      target[state] = { parts: [...split.parts, { text, kind }], cost };
    }
  }
}

/** Chooses the kind of each of `texts`, whose boundaries are given. */
function classifyParts(texts: readonly string[], rootTable: RootTable): Split | undefined {
  let source: SplitPair = { awaitingRoot: { parts: [], cost: 0 } };
  for (const text of texts) {
    const target: SplitPair = {};
    for (const option of listPartOptions(text, rootTable)) {
      extendSplits(source, target, text, option);
    }
    source = target;
  }
  return source.complete;
}

function findCheapestSplit(stem: string, rootTable: RootTable): Split | undefined {
  const splitsByOffset: SplitPair[] = [{ awaitingRoot: { parts: [], cost: 0 } }];
  for (let end = 1; end <= stem.length; end++) {
    const target: SplitPair = {};
    splitsByOffset.forEach((source, start) => {
      if (!source.complete && !source.awaitingRoot) return;
      const text = stem.slice(start, end);
      for (const option of listPartOptions(text, rootTable)) {
        extendSplits(source, target, text, option);
      }
    });
    splitsByOffset.push(target);
  }
  return splitsByOffset[stem.length]?.complete;
}

/** A word keeps the exception of the stem before its suffixes: korb-at-et becomes kor-bat-et. */
function findInheritedException(
  parts: readonly MorphemePart[],
  rootTable: RootTable,
): string[] | undefined {
  const texts = parts.map(({ text }) => text);
  for (let index = parts.length - 1; parts[index]?.kind === "suffix"; index--) {
    const exception = rootTable.exceptionByStem.get(texts.slice(0, index).join(""));
    if (exception) return [...exception, ...texts.slice(index)];
  }
  return undefined;
}

/**
 * Splits the lowercase `stem` into prefixes, roots, suffixes and linking endings.
 * Returns undefined when no sequence of known morphemes with a root spells it.
 */
export function splitStem(stem: string, rootTable: RootTable): MorphemePart[] | undefined {
  const exception = rootTable.exceptionByStem.get(stem);
  if (exception) return classifyParts(exception, rootTable)?.parts;
  const parts = findCheapestSplit(stem, rootTable)?.parts;
  const inheritedException = parts && findInheritedException(parts, rootTable);
  return inheritedException ? classifyParts(inheritedException, rootTable)?.parts : parts;
}
