import { DEFAULT_SETTINGS, settingsSchema } from "../domain/settings";
import { createPreference } from "./createPreference";

export const {
  value$: settings$,
  loadValue: loadSettings,
  updateValue: updateSettings,
} = createPreference({
  key: "settings",
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
  label: "setting",
});
