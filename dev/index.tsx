import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import type { ReactNode } from "react";
import { enableScreens } from "react-native-screens";
import { Application } from "@/src/application";
import { previewAdapters } from "./preview-adapters";
import "./preview.css";

// As on a phone, an inactive tab then leaves the focus order.
enableScreens();

// Without an inline icon, the browser requests /favicon.ico on every navigation, also offline.
document.head.append(
  Object.assign(document.createElement("link"), { rel: "icon", href: "data:," }),
);

function PreviewApplication(): ReactNode {
  return <Application adapters={previewAdapters} />;
}

registerRootComponent(PreviewApplication);
