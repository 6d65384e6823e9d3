// Adds the settings that depend on the variant to those in app.json.
import type { ExpoConfig } from "expo/config";

/** Both stores need a higher number for each upload. */
const BUILD_NUMBER = 1;

/** Declared by Expo's Android template or by a library, and used by neither variant. */
const UNUSED_PERMISSIONS = ["READ_EXTERNAL_STORAGE", "WRITE_EXTERNAL_STORAGE", "VIBRATE"];
/** A debug build loads its bundle from Metro and draws debugging overlays. */
const DEBUG_PERMISSIONS = ["INTERNET", "SYSTEM_ALERT_WINDOW"];

interface Variant {
  name: string;
  applicationId: string;
  /** The iOS share extension opens its app by scheme, so two installed variants cannot share one. */
  scheme: string;
  blockedPermissions: string[];
}

const VARIANTS: Record<string, Variant> = {
  release: {
    name: "Vortero",
    applicationId: "app.vortero.dictionary",
    scheme: "vortero",
    blockedPermissions: [...UNUSED_PERMISSIONS, ...DEBUG_PERMISSIONS],
  },
  development: {
    name: "Vortero Dev",
    applicationId: "app.vortero.dictionary.dev",
    scheme: "vortero-dev",
    blockedPermissions: UNUSED_PERMISSIONS,
  },
};

function getVariant(variantName = "release"): Variant {
  const variant = VARIANTS[variantName];
  if (!variant) {
    const expectedNames = Object.keys(VARIANTS).join(" or ");
    throw new Error(`APP_VARIANT is "${variantName}", expected ${expectedNames}`);
  }
  return variant;
}

export default function createConfig({ config }: { config: ExpoConfig }): ExpoConfig {
  const { name, applicationId, scheme, blockedPermissions } = getVariant(process.env.APP_VARIANT);
  const incomingShareOptions = {
    android: { enabled: true, singleShareMimeTypes: ["text/plain"] },
    ios: {
      enabled: true,
      extensionBundleIdentifier: `${applicationId}.share-extension`,
      appGroupId: `group.${applicationId}`,
      activationRule: { supportsText: true },
    },
  };
  return {
    ...config,
    name,
    scheme,
    ios: { ...config.ios, bundleIdentifier: applicationId, buildNumber: String(BUILD_NUMBER) },
    android: {
      ...config.android,
      package: applicationId,
      versionCode: BUILD_NUMBER,
      blockedPermissions: blockedPermissions.map((suffix) => `android.permission.${suffix}`),
      // On Android 13 to 15, predictive back bypasses BackHandler, which closes sheets and dialogs.
      predictiveBackGestureEnabled: false,
    },
    plugins: [...(config.plugins ?? []), ["expo-sharing", incomingShareOptions]],
  };
}
