import { DICTIONARY_PATH } from "@/scripts/paths";
import { findBundleViolations } from "./bundle-violations";

function createBundle({ sourcePaths = ["index.tsx"], assetPaths = [DICTIONARY_PATH] }) {
  return { platform: "ios", sourcePaths, assets: assetPaths.map((path) => ({ path })) };
}

test.each(["src/application.tsx", "node_modules/library/scripts/setup.js"])(
  "accepts the source %s",
  (path) => {
    expect(findBundleViolations(createBundle({ sourcePaths: ["index.tsx", path] }))).toEqual([]);
  },
);

test.each([
  "dev/preview-adapters.ts",
  "test/fixtures/dictionary-source.ts",
  "e2e/support/faults.ts",
  "scripts/paths.ts",
  "src/lib/esperanto/tokenizer.test.ts",
  "node_modules/@sqlite.org/sqlite-wasm/index.mjs",
])("reports the source %s", (path) => {
  const bundle = createBundle({ sourcePaths: ["index.tsx", path] });
  expect(findBundleViolations(bundle)).toEqual([`The ios bundle contains ${path}`]);
});

test("reports a development asset", () => {
  const bundle = createBundle({ assetPaths: [DICTIONARY_PATH, "dev/sample.db"] });
  expect(findBundleViolations(bundle)).toEqual(["The ios bundle contains dev/sample.db"]);
});

test("reports a missing dictionary", () => {
  const bundle = createBundle({ assetPaths: [] });
  expect(findBundleViolations(bundle)).toEqual([`The ios bundle lacks ${DICTIONARY_PATH}`]);
});

test("reports source paths that are not relative to the project root", () => {
  const bundle = createBundle({ sourcePaths: ["vortero/index.tsx"] });
  expect(findBundleViolations(bundle)).toEqual(["The ios bundle lacks index.tsx"]);
});
