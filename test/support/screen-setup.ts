// Native libraries run with the mocks that their authors provide.
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// This is the source that Metro bundles. Babel cannot make worklets from the CommonJS build.
jest.mock("react-native-gesture-handler/ReanimatedSwipeable", () =>
  require("react-native-gesture-handler/src/components/ReanimatedSwipeable"),
);
// Jest has no layout, so FlashList gets a viewport that holds every row of a test.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 10_000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 10_000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// React captures a stack trace for each element, and jest-expo reads the file of each frame to find
// a native module's mock. Jest's limit of 100 frames makes both slow.
Error.stackTraceLimit = 15;
