import mapValues from "lodash/mapValues";
import { listShippedPackages } from "./shipped-packages";

/** `dependenciesByPath` maps each install path to the names that its package depends on. */
function listInstallPaths(dependenciesByPath) {
  const packages = mapValues(dependenciesByPath, (names) => ({
    version: "1.0.0",
    dependencies: Object.fromEntries(names.map((name) => [name, "*"])),
  }));
  return listShippedPackages({ packages }).map(({ installPath }) => installPath);
}

test("lists each package of a dependency cycle once", () => {
  const paths = listInstallPaths({ "": ["a"], "node_modules/a": ["b"], "node_modules/b": ["a"] });
  expect(paths).toEqual(["node_modules/a", "node_modules/b"]);
});

test("prefers a nested package to the hoisted one", () => {
  const paths = listInstallPaths({
    "": ["a"],
    "node_modules/a": ["b"],
    "node_modules/a/node_modules/b": [],
    "node_modules/b": [],
  });
  expect(paths).toEqual(["node_modules/a", "node_modules/a/node_modules/b"]);
});

test("omits a build tool and the packages that only it needs", () => {
  const paths = listInstallPaths({
    "": ["babel-preset-expo", "@babel/runtime"],
    "node_modules/babel-preset-expo": ["@babel/runtime", "a"],
    "node_modules/@babel/runtime": [],
    "node_modules/a": [],
  });
  expect(paths).toEqual(["node_modules/@babel/runtime"]);
});

test("lists Expo CLI without its dependencies", () => {
  const paths = listInstallPaths({
    "": ["@expo/cli"],
    "node_modules/@expo/cli": ["a"],
    "node_modules/a": [],
  });
  expect(paths).toEqual(["node_modules/@expo/cli"]);
});

test("names a dependency that the lockfile lacks", () => {
  expect(() => listInstallPaths({ "": ["a"] })).toThrow("no entry for the dependency a");
});
