import type { ReactElement, ReactNode } from "react";
import { AppText } from "@/src/lib/components/app-text";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { Screen, type ScreenProps } from "./screen";
import { TopBar } from "./top-bar";

interface TabScreenProps extends Omit<ScreenProps, "topBar" | "hasTabBar"> {
  title: string | ReactElement;
  actions?: ReactNode;
}

/** One of the four tabs: a large title, actions and the settings icon above the content. */
export function TabScreen({ title, actions, ...screenProps }: TabScreenProps): ReactNode {
  const { openScreen } = useScreenNavigation();
  const allActions = (
    <>
      {actions}
      <IconButton icon="settings" label="Settings" onPress={() => openScreen("/settings")} />
    </>
  );
  const topBar = (
    <TopBar actions={allActions}>
      {typeof title === "string" ? (
        <AppText role="heading" variant="title" maxFontSizeMultiplier={1}>
          {title}
        </AppText>
      ) : (
        title
      )}
    </TopBar>
  );
  return <Screen topBar={topBar} hasTabBar {...screenProps} />;
}
