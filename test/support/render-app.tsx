import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import { router } from "expo-router";
import { renderRouter } from "expo-router/testing-library";
import sortBy from "lodash/sortBy";
import { AccessibilityInfo, Platform } from "react-native";
import { PlatformProviders } from "@/src/lib/features/shell/platform-providers";
import { useReaderStore } from "@/src/lib/stores/reader-store";
import { useSearchStore } from "@/src/lib/stores/search-store";
import { useSettings } from "@/src/lib/stores/settings-store";
import { useSnackbarStore } from "@/src/lib/stores/snackbar-store";
import { createSeededDevice } from "./seeded-device";

/** Longer than the search debounce and the double-tap timeout. */
const SETTLE_TIME_MS = 400;
/** React renders when act() ends, and each render can start another read. */
const RENDER_PASS_COUNT = 4;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-04T15:00:00") });
  AccessibilityInfo.announceForAccessibility.mockClear();
});

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < RENDER_PASS_COUNT; index++) {
    await act(() => jest.advanceTimersByTimeAsync(0));
  }
}

/** Launches the whole app on `device`, or else on the result of `createSeededDevice(seed)`. */
export async function launchApp({ device, url = "/", ...seed } = {}) {
  const testDevice = device ?? (await createSeededDevice(seed));
  for (const store of [useReaderStore, useSearchStore, useSettings, useSnackbarStore]) {
    store.setState(store.getInitialState(), true);
  }
  renderRouter("./src/app", {
    initialUrl: url,
    wrapper: ({ children }) => (
      <PlatformProviders adapters={testDevice.adapters}>{children}</PlatformProviders>
    ),
  });
  await advanceTime();
  return testDevice;
}

export async function restartApp(device, url) {
  screen.unmount();
  await launchApp({ device, url });
}

/** Opens `url` in the running app, as a deep link does. */
export async function navigateTo(url) {
  act(() => router.navigate(url));
  await advanceTime();
}

// userEvent.press starts Android's ripple, whose native commands the Jest preset does not mock.
export async function pressControl(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX: 0, pageY: 0 } });
  await advanceTime();
}

/** Delivers both taps before React renders, as a busy JavaScript thread does. */
export async function doubleTapControl(name) {
  const control = screen.getByRole("button", { name });
  act(() => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await advanceTime();
}

/** Opens the picker of the row that `rowLabel` names, and selects a value. */
export async function selectPickerValue(rowLabel, valueLabel) {
  await pressControl(rowLabel);
  await pressControl(valueLabel, "radio");
}

/** Appends `text` key by key, to whatever the field shows after each key. */
export async function typeIntoField(label, text) {
  await userEvent.type(screen.getByLabelText(label), text);
  await advanceTime();
}

export async function replaceFieldText(label, text) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await advanceTime();
}

export const TAB_ROLE = Platform.select({ ios: "button", android: "tab" });

export const SEARCH_FIELD_LABEL = "Search the dictionary";

/** The label of an entry row is "headword, part of speech, senses…". */
const ENTRY_ROW_LABEL = /^([^,:]+), (noun|verb|adjective|adverb|preposition|pronoun|phrase), /;

/** FlashList recycles its cells, so their order in the tree is not their order on the screen. */
function getCellIndex(element) {
  return element ? (element.props.index ?? getCellIndex(element.parent)) : 0;
}

export function listShownHeadwords() {
  const rows = sortBy(screen.queryAllByLabelText(ENTRY_ROW_LABEL), getCellIndex);
  return rows.map((row) => ENTRY_ROW_LABEL.exec(row.props.accessibilityLabel)[1]);
}

export function pressEntryRow(headword) {
  return pressControl(new RegExp(`^${headword}, `));
}

/** Uses the accessibility action that stands for the swipe. */
export async function removeEntryRow(headword) {
  const row = screen.getByLabelText(new RegExp(`^${headword}, `));
  const { name } = row.props.accessibilityActions.find(({ label }) => label === "Remove");
  fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: name } });
  await advanceTime();
}

/** Lists the texts of the snackbar and of the field messages. */
export function listAlerts() {
  return screen.queryAllByRole("alert").map((alert) => alert.props.children);
}

/** Lists what the screen reader was asked to speak, oldest first. */
export function listAnnouncements() {
  return AccessibilityInfo.announceForAccessibility.mock.calls.map(([text]) => text);
}
