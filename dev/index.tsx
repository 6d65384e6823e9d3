import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";
import { Application } from "@/src/application";
import { previewAdapters } from "./preview-adapters";
import "./preview.css";

// As on a phone, an inactive tab then leaves the focus order.
enableScreens();

function PreviewApplication(): ReactNode {
  return <Application adapters={previewAdapters} />;
}

registerRootComponent(PreviewApplication);
