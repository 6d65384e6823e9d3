import partition from "lodash/partition";
import sumBy from "lodash/sumBy";
import { basename } from "node:path";
import type { Bundle } from "./bundles";

/** Smaller assets, such as the router's arrows, share one row. */
const MIN_LISTED_BYTE_COUNT = 50_000;

function formatRow(label: string, byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2).padStart(7)} MB  ${label}`;
}

export function formatSizeReport({ platform, byteCount, assets }: Bundle): string {
  const [listedAssets, smallAssets] = partition(
    assets,
    (asset) => asset.byteCount >= MIN_LISTED_BYTE_COUNT,
  );
  return [
    platform,
    formatRow("JavaScript", byteCount),
    ...listedAssets
      .sort((first, second) => second.byteCount - first.byteCount)
      .map((asset) => formatRow(basename(asset.path), asset.byteCount)),
    formatRow(`${smallAssets.length} smaller assets`, sumBy(smallAssets, "byteCount")),
    formatRow("total", byteCount + sumBy(assets, "byteCount")),
  ].join("\n");
}
