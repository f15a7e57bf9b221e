import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnistyles } from "react-native-unistyles";

import { TABS } from "./tabs";

export function NativeTabNavigator(): ReactElement {
  const { colors } = useUnistyles().theme;
  const insets = useSafeAreaInsets();
  // Android lays a tab out above the tab bar, which already covers the bottom inset. iOS gives each
  // tab a provider of its own.
  const tabInsets = Platform.OS === "android" ? { ...insets, bottom: 0 } : insets;
  return (
    <SafeAreaInsetsContext value={tabInsets}>
      <NativeTabs
        tintColor={colors.accent}
        iconColor={{ default: colors.textSecondary, selected: colors.accent }}
        indicatorColor={colors.accentSoft}
        backgroundColor={Platform.OS === "android" ? colors.surface : undefined}
        labelVisibilityMode="labeled"
        disableTransparentOnScrollEdge
      >
        {TABS.map(({ routeName, label, icon, selectedIcon }) => (
          <NativeTabs.Trigger
            key={routeName}
            name={routeName}
            // On iOS the safe-area insets include the tab bar, and the screens apply them.
            disableAutomaticContentInsets={Platform.OS === "ios"}
          >
            <NativeTabs.Trigger.Icon
              renderingMode="template"
              src={{
                default: <NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />,
                selected: <NativeTabs.Trigger.VectorIcon family={Ionicons} name={selectedIcon} />,
              }}
            />
            <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          </NativeTabs.Trigger>
        ))}
      </NativeTabs>
    </SafeAreaInsetsContext>
  );
}
