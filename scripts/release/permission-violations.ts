import { XML, type AndroidConfig } from "expo/config-plugins";
import type { NativeManifests } from "./native-projects";

type PermissionElement = AndroidConfig.Manifest.ManifestUsesPermission;

const PROPERTY_LIST_KEY = /(?<=<key>)[^<]+/g;
/** Matches usage descriptions, background modes and entitlements. */
const IOS_PERMISSION_KEY = /UsageDescription|^UIBackgroundModes$|^aps-environment$|^com\.apple\./;
/** The share extension passes text to the app through an app group, which needs no consent. */
const APP_GROUP_KEY = "com.apple.security.application-groups";

async function parsePermissionElements(xml: string): Promise<PermissionElement[]> {
  const { manifest } = (await XML.parseXMLAsync(xml)) as AndroidConfig.Manifest.AndroidManifest;
  return [...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])];
}

function getPermissionName(element: PermissionElement): string {
  return element.$["android:name"];
}

function isRemoval(element: PermissionElement): boolean {
  return element.$["tools:node"] === "remove";
}

async function listAndroidPermissions(manifests: NativeManifests): Promise<string[]> {
  const appElements = await parsePermissionElements(manifests.androidApp);
  const libraryElements = await Promise.all(
    manifests.androidLibraries.map(parsePermissionElements),
  );
  const blockedNames = appElements.filter(isRemoval).map(getPermissionName);
  return [...appElements, ...libraryElements.flat()]
    .filter((element) => !isRemoval(element))
    .map(getPermissionName)
    .filter((name) => !blockedNames.includes(name));
}

function listIosPermissions({ iosPropertyLists }: NativeManifests): string[] {
  return iosPropertyLists
    .flatMap((xml) => xml.match(PROPERTY_LIST_KEY) ?? [])
    .filter((key) => IOS_PERMISSION_KEY.test(key) && key !== APP_GROUP_KEY);
}

/** Returns one message for each permission that the built apps would request. */
export async function findPermissionViolations(manifests: NativeManifests): Promise<string[]> {
  const androidPermissions = await listAndroidPermissions(manifests);
  return [
    ...new Set([
      ...androidPermissions.map((name) => `The android app requests ${name}`),
      ...listIosPermissions(manifests).map((key) => `The ios app requests ${key}`),
    ]),
  ];
}
