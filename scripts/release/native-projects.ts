import { cpSync, existsSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { runExpo } from "./expo-cli";

/** Everything that `expo prebuild` reads, apart from node_modules. */
const PREBUILD_INPUT_PATHS = ["package.json", "app.json", "app.config.ts", "assets/icons"];
const MANIFEST_PATH = "src/main/AndroidManifest.xml";

/** The XML texts in which a native project can request a permission. */
export interface NativeManifests {
  androidApp: string;
  /** Gradle merges these into `androidApp`. */
  androidLibraries: string[];
  /** The Info.plist and the entitlements of each target. */
  iosPropertyLists: string[];
}

interface ExpoModules {
  modules: { projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runAutolinking<Result>(command: string): Result {
  return JSON.parse(runExpo("autolinking", [command, "--platform", "android", "--json"])) as Result;
}

function listLibraryManifestPaths(): string[] {
  const { modules } = runAutolinking<ExpoModules>("resolve");
  const { reactNativePath, dependencies } =
    runAutolinking<ReactNativeConfig>("react-native-config");
  return [
    { sourceDir: join(reactNativePath, "ReactAndroid") },
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, MANIFEST_PATH))
    .filter((path) => existsSync(path));
}

function listPropertyListPaths(iosDirectory: string): string[] {
  return readdirSync(iosDirectory, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith("Info.plist") || path.endsWith(".entitlements"))
    .map((path) => join(iosDirectory, path));
}

function readText(path: string): string {
  return readFileSync(path, "utf8");
}

/**
 * Runs `expo prebuild` on a copy, because it rewrites package.json, android/ and ios/.
 * `outputDirectory` must be inside the project, so that the copy resolves node_modules.
 */
export function generateNativeManifests(outputDirectory: string): NativeManifests {
  rmSync(outputDirectory, { recursive: true, force: true });
  for (const path of PREBUILD_INPUT_PATHS) {
    cpSync(path, join(outputDirectory, path), { recursive: true });
  }
  runExpo("cli", ["prebuild", outputDirectory, "--no-install"]);
  return {
    androidApp: readText(join(outputDirectory, "android/app", MANIFEST_PATH)),
    androidLibraries: listLibraryManifestPaths().map(readText),
    iosPropertyLists: listPropertyListPaths(join(outputDirectory, "ios")).map(readText),
  };
}
