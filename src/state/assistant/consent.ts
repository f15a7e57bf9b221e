import { z } from "zod";

import { createPreference } from "../createPreference";

export const {
  value$: assistantConsent$,
  loadValue: loadAssistantConsent,
  updateValue: updateAssistantConsent,
} = createPreference({
  key: "assistantConsent",
  schema: z.object({ isGranted: z.boolean() }),
  defaultValue: { isGranted: false },
  label: "assistant permission",
});
