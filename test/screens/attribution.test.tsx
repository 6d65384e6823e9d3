import { screen } from "@testing-library/react-native";
import { launchApp, listAlerts, pressControl } from "@/test/support/render-app";

test("credits the sources and states our changes", async () => {
  await launchApp({ url: "/settings" });
  await pressControl("Attribution");
  for (const expectedText of [
    "ESPDIC, by Paul Denisowski",
    /FreeDict’s edition/,
    "We modified the data",
    /model-labelled/,
    "FrequencyWords, by Hermit Dave",
    "Inter",
    "Literata",
    "Material Design Icons",
  ]) {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test.each([
  ["CC BY 3.0 license", "https://creativecommons.org/licenses/by/3.0/"],
  ["CC BY-SA 3.0 license", "https://creativecommons.org/licenses/by-sa/3.0/"],
])("opens the %s in the browser", async (linkLabel, expectedUrl) => {
  const { adapters } = await launchApp({ url: "/attribution" });
  await pressControl(linkLabel, "link");
  expect(adapters.sharing.openUrl.mock.calls).toEqual([[expectedUrl]]);
});

test("shows a snackbar when a link fails to open", async () => {
  const { adapters } = await launchApp({ url: "/attribution" });
  adapters.sharing.openUrl.mockRejectedValue(new Error("No browser is installed"));
  await pressControl("CC BY 3.0 license", "link");
  expect(listAlerts()).toEqual(["Couldn’t open this link. Try again."]);
});

test.each([
  ["@babel/runtime", /^Permission is hereby granted/],
  ["@expo-google-fonts/inter", /^SIL OPEN FONT LICENSE Version 1\.1/],
  ["@expo-google-fonts/literata", /^Copyright 2017 The Literata Project Authors/],
  ["@react-native-vector-icons/material-design-icons", /^Apache License Version 2\.0/],
])("opens the license text of %s", async (packageName, expectedText) => {
  await launchApp({ url: "/attribution" });
  await pressControl("Open-source licenses", "link");
  await pressControl(new RegExp(`^${packageName}, `));
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows the not-found state for an unknown package", async () => {
  await launchApp({ url: "/attribution/license?packageName=unknown" });
  expect(screen.getByRole("heading", { name: "Page not found" })).toBeOnTheScreen();
});

test("opens the privacy statement from Settings", async () => {
  await launchApp({ url: "/settings" });
  await pressControl("Privacy");
  expect(screen.getByText("Vortero collects nothing")).toBeOnTheScreen();
});
