import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";

import { JavaVersionPicker } from "../../components/JavaVersionPicker";
import { settings$, updateSettings } from "../../state/settings";

export function JavaVersionSection(): ReactElement {
  return (
    <JavaVersionPicker
      label="Default Java version"
      value={useValue(settings$.defaultJavaVersion)}
      onChange={(defaultJavaVersion) => updateSettings({ defaultJavaVersion })}
    />
  );
}
