import { DICTIONARY_PATH } from "@/scripts/paths";
import type { Bundle } from "./bundles";

const ENTRY_POINT_PATH = "index.tsx";
const DEVELOPMENT_PATH = /^(dev|test|e2e|scripts)\/|^src\/.*\.test\.tsx?$|sqlite-wasm/;

/** Returns one message for each development file in `bundle` and each required file it lacks. */
export function findBundleViolations({ platform, sourcePaths, assets }: Bundle): string[] {
  const assetPaths = assets.map(({ path }) => path);
  const violations = [...new Set([...sourcePaths, ...assetPaths])]
    .filter((path) => DEVELOPMENT_PATH.test(path))
    .map((path) => `contains ${path}`);
  // Also detects a source map whose paths DEVELOPMENT_PATH could never match.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) violations.push(`lacks ${ENTRY_POINT_PATH}`);
  if (!assetPaths.includes(DICTIONARY_PATH)) violations.push(`lacks ${DICTIONARY_PATH}`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}
