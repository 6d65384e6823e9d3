import { act, screen, userEvent } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { PlatformProviders } from "@/src/lib/features/shell/platform-providers";
import { useReaderStore } from "@/src/lib/stores/reader-store";
import { useSearchStore } from "@/src/lib/stores/search-store";
import { useSettings } from "@/src/lib/stores/settings-store";
import { useSnackbarStore } from "@/src/lib/stores/snackbar-store";
import { createTestDevice } from "./test-device";

/** Longer than the search debounce and the double-tap timeout. */
const SETTLE_TIME_MS = 400;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date("2026-03-04T15:00:00") });
});

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  // React renders when act() ends, and a render can start another read.
  for (let round = 0; round < 4; round++) await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Launches the whole app. A second launch with the same `device` is a restart. */
export async function launchApp({ device, url = "/" } = {}) {
  const testDevice = device ?? (await createTestDevice());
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

export async function pressControl(name, role = "button") {
  await userEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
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

export const SEARCH_FIELD_LABEL = "Search the dictionary";

/** The label of an entry row is "headword, part of speech, senses…". */
const ENTRY_ROW_LABEL = /^([^,:]+), (noun|verb|adjective|adverb|preposition|pronoun|phrase), /;

export function listShownHeadwords() {
  return screen
    .queryAllByRole("button", { name: ENTRY_ROW_LABEL })
    .map((row) => ENTRY_ROW_LABEL.exec(row.props.accessibilityLabel)[1]);
}

export function pressEntryRow(headword) {
  return pressControl(new RegExp(`^${headword}, `));
}
