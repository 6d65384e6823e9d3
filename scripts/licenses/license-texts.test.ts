import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readPackageLicense } from "./license-texts";

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), "vortero-license-"));
});
afterEach(() => rmSync(directory, { recursive: true }));

test("joins hard-wrapped lines and keeps paragraphs", () => {
  writeFileSync(join(directory, "LICENSE"), "Title\r\n-----\r\n  First\r\n  line\r\n\r\nEnd\r\n");
  const { texts } = readPackageLicense("a", { path: directory, licenses: "MIT" });
  expect(texts).toEqual(["Title\n\nFirst line\n\nEnd"]);
});

test("uses the standard text for a package without a license file", () => {
  writeFileSync(join(directory, "README.md"), "Usage");
  const { texts } = readPackageLicense("a", { path: directory, licenses: "ISC" });
  expect(texts).toEqual(["By the authors of a.", expect.stringMatching(/^Permission to use/)]);
});

test("fails when a package has neither a license file nor a standard text", () => {
  expect(() => readPackageLicense("a", { path: directory, licenses: "Zlib" })).toThrow(
    "a has no license file",
  );
});
