import expoConfig from "eslint-config-expo/flat.js";
import jestPlugin from "eslint-plugin-jest";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

/** A layer may import only the layers after it. */
const LAYERS = [
  "src/app",
  "src/lib/features",
  "src/lib/components",
  "src/lib/theme",
  "src/lib/stores",
  "src/lib/search",
  "src/lib/database",
  "src/lib/esperanto",
  "src/lib/platform",
];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: "src/lib/esperanto", from: ["src/lib/platform", "node_modules"] },
  { target: ["src", "index.tsx"], from: ["dev", "e2e", "scripts", "test"] },
  { target: "scripts", from: ["dev", "e2e", "test"] },
];

const JEST_FILES = ["**/*.test.{ts,tsx}", "test/**"];

export default defineConfig(
  globalIgnores(["**/build/", "**/.expo/", "android/", "ios/", "assets/generated/"]),
  expoConfig,
  {
    rules: {
      curly: ["error", "multi-line"],
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "max-lines": ["error", 250],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["index.tsx", "app.config.ts", "{src,dev,scripts}/**/*.{ts,tsx}"],
    ignores: JEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json" } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unnecessary-condition": "error",
      // An adapter marks a synchronous call as async so that its exceptions become rejections.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: JEST_FILES,
    extends: [jestPlugin.configs["flat/recommended"]],
    // A jest.mock factory can load a module only through require.
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
);
