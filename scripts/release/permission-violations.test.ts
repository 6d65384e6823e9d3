import { findPermissionViolations } from "./permission-violations";

const EMPTY_MANIFESTS = { androidApp: "<manifest/>", androidLibraries: [], iosPropertyLists: [] };
const REQUEST = '<manifest><uses-permission android:name="VIBRATE"/></manifest>';
const SDK_23_REQUEST = '<manifest><uses-permission-sdk-23 android:name="VIBRATE"/></manifest>';
const REMOVAL =
  '<manifest><uses-permission android:name="VIBRATE" tools:node="remove"/></manifest>';

function findViolations(manifests) {
  return findPermissionViolations({ ...EMPTY_MANIFESTS, ...manifests });
}

test.each([
  ["the app requests", { androidApp: REQUEST }],
  ["a library requests", { androidLibraries: [REQUEST] }],
  ["a library requests from SDK 23", { androidLibraries: [SDK_23_REQUEST] }],
  ["only a library removes", { androidApp: REQUEST, androidLibraries: [REMOVAL] }],
])("reports an Android permission that %s", async (_description, manifests) => {
  expect(await findViolations(manifests)).toEqual(["The android app requests VIBRATE"]);
});

test("accepts a library's Android permission that the app removes", async () => {
  expect(await findViolations({ androidApp: REMOVAL, androidLibraries: [REQUEST] })).toEqual([]);
});

test.each([
  "NSCameraUsageDescription",
  "UIBackgroundModes",
  "aps-environment",
  "com.apple.developer.icloud-services",
])("reports the iOS key %s", async (key) => {
  const violations = await findViolations({ iosPropertyLists: [`<key>${key}</key>`] });
  expect(violations).toEqual([`The ios app requests ${key}`]);
});

test.each(["CFBundleName", "com.apple.security.application-groups"])(
  "accepts the iOS key %s",
  async (key) => {
    expect(await findViolations({ iosPropertyLists: [`<key>${key}</key>`] })).toEqual([]);
  },
);
