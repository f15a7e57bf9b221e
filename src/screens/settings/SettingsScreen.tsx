import type { ReactElement } from "react";

import { Screen, ScreenScrollView } from "../../ui/Screen";
import { TabHeader } from "../../ui/TabHeader";
import { AssistantSettingsSection } from "../assistant/AssistantSettingsSection";
import { SyncSection } from "../sync/SyncSection";
import { AboutSection } from "./AboutSection";
import { EditorSection } from "./EditorSection";
import { JavaVersionSection } from "./JavaVersionSection";
import { MembershipSection } from "./MembershipSection";
import { ThemeSection } from "./ThemeSection";

export function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" />
      <ScreenScrollView gap={24}>
        <MembershipSection />
        <SyncSection />
        <ThemeSection />
        <EditorSection />
        <JavaVersionSection />
        <AssistantSettingsSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
