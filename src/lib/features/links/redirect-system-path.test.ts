import { redirectSystemPath } from "./redirect-system-path";

test.each(["vortero://expo-sharing", "vortero://expo-sharing/", "vortero-dev://expo-sharing"])(
  "redirects the incoming share URL %s to /shared-text",
  (path) => {
    expect(redirectSystemPath({ path })).toBe("/shared-text");
  },
);

test.each([
  ["vortero://search?q=hundo", "/search?q=hundo"],
  ["vortero:///search?q=%C4%89efo", "/search?q=%C4%89efo"],
  ["vortero://search/?q=rock%20%26%20roll", "/search?q=rock%20%26%20roll"],
  ["vortero-dev://search?q=a://expo-sharing", "/search?q=a://expo-sharing"],
])("keeps the encoded query of the search link %s", (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});

test.each([
  "",
  "/favorites",
  "vortero:///",
  "vortero://search",
  "vortero://searches?q=hundo",
  "vortero://expo-sharing-other",
  "exp://localhost:8081/--/search?q=hundo",
])("leaves %j unchanged", (path) => {
  expect(redirectSystemPath({ path })).toBe(path);
});
