import Constants from "expo-constants";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { ListRow } from "../../ui/ListRow";
import { ListSection } from "../../ui/ListSection";

const ABOUT_PAGES = [
  { title: "Privacy", icon: "lock-closed-outline", href: "/privacy" },
  { title: "Terms", icon: "document-text-outline", href: "/terms" },
  { title: "Open-source licences", icon: "code-slash-outline", href: "/licenses" },
] as const;

export function AboutSection(): ReactElement {
  return (
    <ListSection
      title="About"
      footer="Java is a registered trademark of Oracle. Demitasse is not affiliated with Oracle."
    >
      <ListRow title="Version" icon="cafe-outline" value={Constants.expoConfig?.version} />
      {ABOUT_PAGES.map(({ href, ...row }) => (
        <ListRow key={href} {...row} hasChevron onPress={() => router.push(href)} />
      ))}
    </ListSection>
  );
}
