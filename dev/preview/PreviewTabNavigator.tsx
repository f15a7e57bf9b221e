import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { TABS } from "../../src/screens/root/tabs";
import { FloatingBar, FloatingBarItem } from "../../src/ui/FloatingBar";

// As under iOS's native tabs, the bottom inset of a tab's screen includes the bar.
const TAB_SCREEN_INSETS = { top: 0, right: 0, bottom: 78, left: 0 };

function PreviewTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View
      pointerEvents="box-none"
      style={{ position: "absolute", left: 16, right: 16, bottom: 16 }}
    >
      <FloatingBar role="tablist" label="Sections">
        {TABS.map(({ routeName, label, icon, selectedIcon }) => (
          <FloatingBarItem
            key={routeName}
            role="tab"
            aria-selected={routeName === activeRouteName}
            isActive={routeName === activeRouteName}
            icon={routeName === activeRouteName ? selectedIcon : icon}
            label={label}
            onPress={() => navigation.navigate(routeName)}
          />
        ))}
      </FloatingBar>
    </View>
  );
}

/** Native tabs do not work in a browser. */
export function PreviewTabNavigator(): ReactElement {
  return (
    <SafeAreaInsetsContext value={TAB_SCREEN_INSETS}>
      <Tabs
        detachInactiveScreens
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <PreviewTabBar {...props} />}
      >
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </SafeAreaInsetsContext>
  );
}
