import type { ModuleInfo } from "license-checker-rseidelsohn";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

const STANDARD_TEXT_DIRECTORY = "scripts/licenses/texts";

/** `licenseFile` would omit a font's LICENSE_FONT, and is the README when there is no license. */
const LICENSE_FILE_NAME = /^(licen[cs]e|copying|notice)/i;

/** This package contains a font, but only the license of its own code. */
const ICON_FONT = {
  packageName: "@react-native-vector-icons/material-design-icons",
  license: "Apache-2.0",
  credit: "The Material Design Icons font is by Pictogrammers, under the following license.",
};

export interface PackageLicense {
  /** An SPDX expression. */
  license: string;
  texts: string[];
}

/** Joins the hard-wrapped lines of each paragraph and drops ruled lines, to fit a narrow screen. */
function unwrapParagraphs(text: string): string {
  return text
    .replace(/^ *[-=*]{3,} *$/gm, "")
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, " ").trim())
    .filter((paragraph) => paragraph !== "")
    .join("\n\n");
}

function readLicenseFile(filePath: string): string {
  return unwrapParagraphs(readFileSync(filePath, "utf8"));
}

function readStandardText(license: string, packageName: string): string {
  const filePath = `${STANDARD_TEXT_DIRECTORY}/${license}.txt`;
  if (!existsSync(filePath)) throw new Error(`${packageName} has no license file; add ${filePath}`);
  return readLicenseFile(filePath);
}

/** Reads the license files of a package, or else the standard text of the license it declares. */
export function readPackageLicense(name: string, moduleInfo: ModuleInfo): PackageLicense {
  const { path: directory, publisher, repository } = moduleInfo;
  if (directory === undefined) throw new Error(`${name} is not installed; run npm ci`);
  const license = [moduleInfo.licenses].flat().join(" OR ");
  const texts = readdirSync(directory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .sort()
    .map((fileName) => readLicenseFile(join(directory, fileName)));

  if (texts.length === 0) {
    const source = repository ? ` Source: ${repository}` : "";
    const credit = `By ${publisher ?? `the authors of ${name}`}.${source}`;
    return { license, texts: [credit, readStandardText(license, name)] };
  }
  if (name === ICON_FONT.packageName) {
    return {
      license: `${license} AND ${ICON_FONT.license}`,
      texts: [...texts, ICON_FONT.credit, readStandardText(ICON_FONT.license, name)],
    };
  }
  return { license, texts };
}
