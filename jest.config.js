const { transformIgnorePatterns } = require("jest-expo/jest-preset");

// A zone with an offset from UTC exposes code that confuses local days with UTC days.
process.env.TZ = "America/New_York";

const UNTRANSPILED_PACKAGES = ["@gorhom", "@rn-primitives", "@shopify/flash-list"];

function createProject(displayName, platform, testMatch, setupFiles = []) {
  return {
    displayName,
    testMatch,
    preset: `jest-expo/${platform}`,
    testEnvironment: "<rootDir>/test/support/environment.mjs",
    setupFilesAfterEnv: ["<rootDir>/test/support/fail-on-console.ts", ...setupFiles],
    modulePathIgnorePatterns: ["<rootDir>/(dev/)?build/"],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace("(.pnpm|", `(.pnpm|${UNTRANSPILED_PACKAGES.join("|")}|`),
    ),
  };
}

module.exports = {
  // The first render transpiles the whole app.
  testTimeout: 120_000,
  projects: [
    createProject("unit", "android", ["<rootDir>/{src,scripts,test}/**/*.test.ts"]),
    ...["ios", "android"].map((platform) =>
      createProject(
        platform,
        platform,
        ["<rootDir>/test/screens/**/*.test.tsx"],
        ["<rootDir>/test/support/screen-setup.ts"],
      ),
    ),
  ],
};
