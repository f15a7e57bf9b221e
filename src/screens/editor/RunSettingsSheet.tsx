import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { Platform } from "react-native";

import { JavaVersionPicker } from "../../components/JavaVersionPicker";
import { validateArgsSyntax, validateInputSize } from "../../domain/runInput";
import { revertSmartPunctuation } from "../../domain/smartPunctuation";
import { updateProject } from "../../state/projects/projectActions";
import { findProject } from "../../state/projects/projectStore";
import { getRunConfig, updateRunConfig } from "../../state/projects/runConfigs";
import { Button } from "../../ui/Button";
import { Sheet } from "../../ui/Sheet";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import type { RunControls, RunSettingsMode } from "./useRunControls";

const SHEET_TITLES: Record<RunSettingsMode, string> = {
  settings: "Run settings",
  offerInput: "This program reads input",
  addInput: "Add input",
};

type InputField = { value: string; sizeError: string | null; setValue: (text: string) => void };

/** The field keeps its own text: a controlled input that updates through a portal loses keystrokes. */
function useInputField(projectId: string, field: "args" | "stdin"): InputField {
  const [value, setText] = useState(() => getRunConfig(projectId)[field]);
  const [sizeError, setSizeError] = useState<string | null>(null);

  function setValue(typedText: string): void {
    const text = Platform.OS === "ios" ? revertSmartPunctuation(value, typedText) : typedText;
    const error = validateInputSize(field, text);
    setSizeError(error);
    if (error !== null) return;
    setText(text);
    updateRunConfig(projectId, { [field]: text });
  }
  return { value, sizeError, setValue };
}

type RunSettingsFormProps = { projectId: string; mode: RunSettingsMode; onRun: () => void };

function RunSettingsForm({ projectId, mode, onRun }: RunSettingsFormProps): ReactElement {
  const javaVersion = useValue(() => findProject(projectId)?.javaVersion);
  const args = useInputField(projectId, "args");
  const stdin = useInputField(projectId, "stdin");
  const argsSyntaxError = validateArgsSyntax(args.value);
  const isSkippingInput = mode === "offerInput" && stdin.value === "";

  return (
    <>
      {mode === "settings" && javaVersion ? (
        <>
          <JavaVersionPicker
            value={javaVersion}
            onChange={(version) => updateProject(projectId, { javaVersion: version })}
          />
          <TextField
            label="Arguments"
            placeholder={'first "second one"'}
            hint="Separated by spaces. Quotes keep words together."
            isCode
            value={args.value}
            error={args.sizeError ?? argsSyntaxError}
            onChangeText={args.setValue}
          />
        </>
      ) : (
        <Text color="textSecondary">
          It cannot ask while it runs, so type every answer now, one per line.
        </Text>
      )}
      <TextField
        label="Input"
        hint={mode === "settings" ? "Everything that System.in will read." : undefined}
        isCode
        multiline
        minHeight={104}
        maxHeight={168}
        value={stdin.value}
        error={stdin.sizeError}
        onChangeText={stdin.setValue}
      />
      <Button
        label={isSkippingInput ? "Run without input" : "Run"}
        icon="play"
        size="large"
        variant={isSkippingInput ? "secondary" : "primary"}
        disabled={mode === "settings" && argsSyntaxError !== null}
        onPress={onRun}
      />
    </>
  );
}

export function RunSettingsSheet({
  projectId,
  controls,
}: {
  projectId: string;
  controls: RunControls;
}): ReactElement {
  // The last mode stays on screen while the sheet slides out.
  const [mode, setMode] = useState<RunSettingsMode>("settings");
  if (controls.settingsMode !== null && controls.settingsMode !== mode)
    setMode(controls.settingsMode);
  return (
    <Sheet
      isOpen={controls.settingsMode !== null}
      title={SHEET_TITLES[mode]}
      onClose={() => controls.setSettingsMode(null)}
    >
      <RunSettingsForm projectId={projectId} mode={mode} onRun={controls.runFromSettings} />
    </Sheet>
  );
}
