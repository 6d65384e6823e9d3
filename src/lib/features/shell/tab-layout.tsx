import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Touchable } from "@/src/lib/components/controls/touchable";
import { Icon, type IconName } from "@/src/lib/components/icon";
import { MAX_CONTENT_WIDTH } from "@/src/lib/theme/layout";
import { MAX_BAR_FONT_SCALE } from "@/src/lib/theme/typography";
import { usePalette } from "@/src/lib/theme/use-palette";

const TABS: readonly {
  routeName: string;
  label: string;
  icon: IconName;
  selectedIcon?: IconName;
}[] = [
  { routeName: "index", label: "Search", icon: "search" },
  { routeName: "favorites", label: "Favorites", icon: "favoriteOutline", selectedIcon: "favorite" },
  { routeName: "history", label: "History", icon: "history" },
  { routeName: "custom", label: "Custom", icon: "customEntries" },
];

/** VoiceOver has no trait for a tab, and would announce no role. */
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

/** Stays at the bottom of the window, so the keyboard hides it while the user types. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { surface, divider } = usePalette();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: surface, borderColor: divider, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon, selectedIcon = icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          const color = isSelected ? "accent" : "secondaryText";
          return (
            <Touchable
              key={routeName}
              role={TAB_ROLE}
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={isSelected ? selectedIcon : icon} color={color} />
              <AppText
                variant={isSelected ? "captionStrong" : "caption"}
                color={color}
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabLayout(): ReactNode {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", borderTopWidth: 1 },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: 10, paddingBottom: 8 },
});
