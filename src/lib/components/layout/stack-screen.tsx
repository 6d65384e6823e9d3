import type { ReactNode } from "react";
import { IconButton } from "@/src/lib/components/controls/icon-button";
import { useScreenNavigation } from "@/src/lib/components/hooks/use-screen-navigation";
import { Screen, type ScreenProps } from "./screen";
import { TopBar, TopBarTitle } from "./top-bar";

interface StackScreenProps extends Omit<ScreenProps, "topBar" | "hasTabBar"> {
  title?: string;
  actions?: ReactNode;
}

/** A sub-page: a back arrow, a title and actions above the content. */
export function StackScreen({ title, actions, ...screenProps }: StackScreenProps): ReactNode {
  const { goBack } = useScreenNavigation();
  const topBar = (
    <TopBar leading={<IconButton icon="back" label="Back" onPress={goBack} />} actions={actions}>
      {title !== undefined && <TopBarTitle title={title} />}
    </TopBar>
  );
  return <Screen topBar={topBar} {...screenProps} />;
}
