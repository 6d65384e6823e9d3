import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { advanceTime } from "./render-app";

function findTopElementWithProp(propName) {
  return screen.UNSAFE_root.findAll(({ props }) => props[propName] !== undefined).at(-1);
}

function performIosBackGesture() {
  const overlay = findTopElementWithProp("onAccessibilityEscape");
  if (overlay) {
    fireEvent(overlay, "accessibilityEscape");
    return;
  }
  const stackScreen = findTopElementWithProp("onNativeDismissCancelled");
  const eventName = stackScreen.props.preventNativeDismiss ? "nativeDismissCancelled" : "dismissed";
  fireEvent(stackScreen, eventName, { nativeEvent: { dismissCount: 1 } });
}

/** Android's back button. On iOS, the back swipe, or VoiceOver's escape gesture on an overlay. */
export async function triggerSystemBack() {
  if (Platform.OS === "android") act(() => DeviceEventEmitter.emit("hardwareBackPress"));
  else performIosBackGesture();
  await advanceTime();
}
