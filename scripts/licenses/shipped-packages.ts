import { posix } from "node:path";

interface LockedPackage {
  version: string;
  dependencies?: Record<string, string>;
}

export interface Lockfile {
  /** Keyed by install path. The project itself has the path "". */
  packages: Record<string, LockedPackage>;
}

/** Dependencies of shipped packages that run only in a build or a command-line tool. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^babel-/,
  /^@types\//,
  /^@expo\/(config|config-plugins|config-types|env|fingerprint|image-utils|plist|schema-utils)$/,
  /^@expo\/(local-build-cache-provider|metro|metro-config)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(expo-build-properties|expo-modules-autolinking|hermes-compiler|metro-source-map)$/,
  /^(argparse|chalk|commander|convert-source-map|find-up|picocolors|plist)$/,
  /^(react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

/** Adds polyfills to the bundle, but none of its dependencies. */
const EXPO_CLI_NAME = "@expo/cli";

interface InstalledPackage extends LockedPackage {
  name: string;
  installPath: string;
}

/** Finds the package that Node resolves `name` to from `directory`. */
function resolvePackage(lockfile: Lockfile, directory: string, name: string): InstalledPackage {
  const installPath = posix.join(directory, "node_modules", name);
  const lockedPackage = lockfile.packages[installPath];
  if (lockedPackage) return { ...lockedPackage, name, installPath };
  if (directory === ".") throw new Error(`The lockfile has no entry for the dependency ${name}`);
  return resolvePackage(lockfile, posix.dirname(directory), name);
}

/** Lists the packages that the app depends on other than through a build tool. */
export function listShippedPackages(lockfile: Lockfile): InstalledPackage[] {
  const packageByPath = new Map<string, InstalledPackage>();

  function addDependencies(dependentPath: string): void {
    for (const name of Object.keys(lockfile.packages[dependentPath]?.dependencies ?? {})) {
      if (BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) continue;
      const dependency = resolvePackage(lockfile, dependentPath, name);
      if (packageByPath.has(dependency.installPath)) continue;
      packageByPath.set(dependency.installPath, dependency);
      if (name !== EXPO_CLI_NAME) addDependencies(dependency.installPath);
    }
  }

  addDependencies("");
  return [...packageByPath.values()];
}
