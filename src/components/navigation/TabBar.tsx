import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Text, View } from "react-native";
import type { IconName } from "@/theme/fonts";
import { CAPPED_SCALE } from "@/theme/text-scale";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

const TABS: { route: string; label: string; icon: IconName; activeIcon: IconName }[] = [
  { route: "index", label: "Home", icon: "home-outline", activeIcon: "home" },
  { route: "history", label: "History", icon: "time-outline", activeIcon: "time" },
  { route: "browse", label: "Browse", icon: "grid-outline", activeIcon: "grid" },
  { route: "settings", label: "Settings", icon: "settings-outline", activeIcon: "settings" },
];

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  return (
    <View
      role="navigation"
      className="border-t border-divider bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {TABS.map(({ route, label, icon, activeIcon }) => {
          const isActive = state.routes[state.index]?.name === route;
          return (
            <Touchable
              key={route}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center gap-0.5 pb-2 pt-2.5"
            >
              <Icon
                name={isActive ? activeIcon : icon}
                color={isActive ? "primary" : "muted"}
                size={24}
              />
              <Text
                maxFontSizeMultiplier={CAPPED_SCALE}
                className={`type-tab ${isActive ? "text-primary" : "text-muted"}`}
              >
                {label}
              </Text>
              <View
                className={`h-0.75 w-5 rounded-pill ${isActive ? "bg-primary" : "bg-surface"}`}
              />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
