// Builds the list of open-source licenses unless it is current. Writes only to standard error.
import type { ModuleInfos } from "license-checker-rseidelsohn";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { createHash } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { promisify } from "node:util";
import { readPackageLicense } from "./licenses/license-texts";
import { listShippedPackages, type Lockfile } from "./licenses/shipped-packages";
import { GENERATED_DIRECTORY } from "./paths";
import { runCommand } from "./run-command";

const LICENSES_PATH = `${GENERATED_DIRECTORY}/licenses.json`;
const LOCKFILE_PATH = "package-lock.json";
const SCRIPT_PATH = "scripts/build-licenses.ts";
const MODULE_DIRECTORY = "scripts/licenses";

/** Most license texts differ only in their copyright line, so each paragraph is stored once. */
interface LicenseList {
  packages: { name: string; license: string; paragraphIndexes: number[] }[];
  paragraphs: string[];
}

function computeInputHash(): string {
  const modulePaths = readdirSync(MODULE_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((filePath) => /\.(ts|txt)$/.test(filePath))
    .map((filePath) => join(MODULE_DIRECTORY, filePath))
    .sort();
  const hash = createHash("sha256");
  for (const filePath of [LOCKFILE_PATH, SCRIPT_PATH, ...modulePaths]) {
    hash.update(readFileSync(filePath));
  }
  return hash.digest("hex");
}

function createLicenseList(lockfile: Lockfile, moduleInfos: ModuleInfos): LicenseList {
  const releases = listShippedPackages(lockfile).map(({ name, version }) => ({
    name,
    ...readPackageLicense(name, moduleInfos[`${name}@${version}`] ?? {}),
  }));
  // Several versions of a package share one row.
  const packages = Object.entries(groupBy(releases, "name")).map(([name, versions]) => ({
    name,
    license: uniq(versions.map(({ license }) => license)).join(" AND "),
    paragraphs: uniq(versions.flatMap(({ texts }) => texts)).flatMap((text) => text.split("\n\n")),
  }));
  const allParagraphs = uniq(packages.flatMap(({ paragraphs }) => paragraphs));
  return {
    packages: sortBy(packages, "name").map(({ name, license, paragraphs }) => ({
      name,
      license,
      paragraphIndexes: paragraphs.map((paragraph) => allParagraphs.indexOf(paragraph)),
    })),
    paragraphs: allParagraphs,
  };
}

runCommand(async () => {
  const inputHash = computeInputHash();
  if (existsSync(LICENSES_PATH) && readFileSync(LICENSES_PATH, "utf8").includes(inputHash)) return;

  console.error("[licenses] Reading node_modules/");
  // A static import would also slow down the runs that exit above.
  const { init: scanPackages } = await import("license-checker-rseidelsohn");
  const lockfile = JSON.parse(readFileSync(LOCKFILE_PATH, "utf8")) as Lockfile;
  const licenseList = createLicenseList(lockfile, await promisify(scanPackages)({ start: "." }));
  mkdirSync(GENERATED_DIRECTORY, { recursive: true });
  // `inputHash` is the last field, so a truncated file does not count as current.
  writeFileSync(LICENSES_PATH, JSON.stringify({ ...licenseList, inputHash }));
  console.error(`[licenses] Wrote ${LICENSES_PATH}: ${licenseList.packages.length} packages`);
});
