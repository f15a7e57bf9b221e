import type { ReactElement } from "react";

import { getServices } from "../../services/services";

export function TabsLayout(): ReactElement {
  const { TabNavigator } = getServices();
  return <TabNavigator />;
}
