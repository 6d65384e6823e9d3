import { screen } from "@testing-library/react-native";
import {
  launchApp,
  listShownHeadwords,
  pressControl,
  pressEntryRow,
  SEARCH_FIELD_LABEL,
  typeIntoField,
} from "@/test/support/render-app";

test("shows ĉefo in the field for cxefo", async () => {
  await launchApp();
  await typeIntoField(SEARCH_FIELD_LABEL, "cxefo");
  expect(screen.getByLabelText(SEARCH_FIELD_LABEL)).toHaveDisplayValue("ĉefo");
});

test("lists an opened word in History", async () => {
  await launchApp();
  await typeIntoField(SEARCH_FIELD_LABEL, "cxefo");
  await pressEntryRow("ĉefo");
  await pressControl("Back");
  await pressControl("History", "tab");
  expect(listShownHeadwords()).toEqual(["ĉefo"]);
});
