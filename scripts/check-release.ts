// Checks the bundles and the native projects of the release variant. Needs no platform SDK.
import { findBundleViolations } from "./release/bundle-violations";
import { exportBundles } from "./release/bundles";
import { generateNativeManifests } from "./release/native-projects";
import { findPermissionViolations } from "./release/permission-violations";
import { formatSizeReport } from "./release/size-report";
import { runCommand } from "./run-command";

const OUTPUT_DIRECTORY = "build/release";

runCommand(async () => {
  console.log("Exporting the Android and iOS bundles");
  const bundles = exportBundles(`${OUTPUT_DIRECTORY}/export`);
  for (const bundle of bundles) console.log(formatSizeReport(bundle));

  console.log("Generating the native projects");
  const manifests = generateNativeManifests(`${OUTPUT_DIRECTORY}/prebuild`);

  const violations = [
    ...bundles.flatMap(findBundleViolations),
    ...(await findPermissionViolations(manifests)),
  ];
  if (violations.length > 0) throw new Error(violations.join("\n"));
  console.log("The release variant has the dictionary, no development file and no permission");
});
