import { router, useFocusEffect, useNavigation, type Href } from "expo-router";
import { useCallback, useMemo, useRef } from "react";
import { Keyboard } from "react-native";

interface ScreenNavigation {
  /** Returns false when the call was ignored. */
  openScreen: (href: Href) => boolean;
  goBack: () => void;
}

/** Navigation that ignores a second call until the screen has the focus again. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  // The router queues a push, so the screen still has the focus during a fast second tap.
  const hasPendingPush = useRef(false);
  useFocusEffect(
    useCallback(() => {
      hasPendingPush.current = false;
    }, []),
  );

  return useMemo(
    () => ({
      openScreen(href) {
        if (hasPendingPush.current || !navigation.isFocused()) return false;
        hasPendingPush.current = true;
        Keyboard.dismiss();
        router.push(href);
        return true;
      },
      goBack() {
        if (!navigation.isFocused()) return;
        if (navigation.canGoBack()) navigation.goBack();
        else router.replace("/");
      },
    }),
    [navigation],
  );
}
