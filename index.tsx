import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactNode } from "react";
import { Application } from "@/src/application";
import { expoAdapters } from "@/src/lib/platform/expo-adapters";

// The root layout hides the splash screen once it knows the theme.
void preventAutoHideAsync();

function PhoneApplication(): ReactNode {
  return <Application adapters={expoAdapters} />;
}

registerRootComponent(PhoneApplication);
