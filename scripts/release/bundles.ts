import { readFileSync, statSync } from "node:fs";
import { basename, join, relative, sep } from "node:path";
import { runExpo } from "./expo-cli";

const PLATFORMS = ["android", "ios"] as const;
type Platform = (typeof PLATFORMS)[number];

/** Its paths are relative to the project root. */
export interface Bundle {
  platform: Platform;
  byteCount: number;
  sourcePaths: string[];
  assets: { path: string; byteCount: number }[];
}

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { path: string }[] }>;
}

type AssetMap = Record<string, { files: string[]; fileHashes: string[] }>;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, "utf8")) as Value;
}

function readBundle(outputDirectory: string, platform: Platform): Bundle {
  const { fileMetadata } = readJson<ExportMetadata>(join(outputDirectory, "metadata.json"));
  const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  // The asset map covers both platforms. An exported asset is named after its hash.
  const assetHashes = new Set(fileMetadata[platform].assets.map(({ path }) => basename(path)));
  const assetPaths = Object.values(readJson<AssetMap>(join(outputDirectory, "assetmap.json")))
    .filter(({ fileHashes }) => fileHashes.some((hash) => assetHashes.has(hash)))
    .flatMap(({ files }) => files);

  return {
    platform,
    byteCount: statSync(bundlePath).size,
    sourcePaths: sources.map((source) => source.replace(/^\//, "")),
    assets: assetPaths.map((path) => ({
      path: relative(".", path).replaceAll(sep, "/"),
      byteCount: statSync(path).size,
    })),
  };
}

export function exportBundles(outputDirectory: string): Bundle[] {
  // The Hermes compiler has no build for Linux on Arm.
  const options = ["--no-bytecode", "--source-maps", "--dump-assetmap"];
  runExpo("cli", ["export", ...options, "--output-dir", outputDirectory]);
  return PLATFORMS.map((platform) => readBundle(outputDirectory, platform));
}
