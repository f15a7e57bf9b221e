import type { IconName } from "../../ui/Icon";

type Tab = { routeName: string; label: string; icon: IconName; selectedIcon: IconName };

export const TABS: Tab[] = [
  { routeName: "index", label: "Projects", icon: "folder-outline", selectedIcon: "folder" },
  { routeName: "learn", label: "Learn", icon: "school-outline", selectedIcon: "school" },
  {
    routeName: "assistant",
    label: "Assistant",
    icon: "sparkles-outline",
    selectedIcon: "sparkles",
  },
  { routeName: "library", label: "Library", icon: "bookmark-outline", selectedIcon: "bookmark" },
  { routeName: "settings", label: "Settings", icon: "settings-outline", selectedIcon: "settings" },
];
