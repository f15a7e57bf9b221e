import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import { type ReactElement, useRef, useState } from "react";

import type { PairingCodeError } from "../../domain/sync/pairingCode";
import { joinSync } from "../../state/sync/syncActions";
import { isSyncEnabled } from "../../state/sync/syncStates";
import { Button } from "../../ui/Button";
import { playLightHaptic } from "../../ui/haptics";
import { Notice } from "../../ui/Notice";
import { runAction } from "../../ui/overlays/toasts";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { SegmentedControl } from "../../ui/SegmentedControl";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { TextField } from "../../ui/TextField";
import { CodeScanner } from "./CodeScanner";
import { describeCodeError } from "./syncText";

const INPUT_METHODS = [
  { value: "scan", label: "Scan" },
  { value: "type", label: "Type" },
] as const;

function submitCode(text: string, onInvalid: (error: PairingCodeError) => void): void {
  runAction("Could not join. Try again.", async () => {
    const error = await joinSync(text);
    if (error) return onInvalid(error);
    playLightHaptic();
    router.dismissTo("/sync");
  });
}

export function JoinScreen(): ReactElement {
  const isOn = useValue(isSyncEnabled);
  const [inputMethod, setInputMethod] = useState<"scan" | "type">("scan");
  const [typedCode, setTypedCode] = useState("");
  const [typedCodeError, setTypedCodeError] = useState<string | null>(null);
  const [isScanInvalid, setIsScanInvalid] = useState(false);
  const lastScannedText = useRef<string>(null);

  function handleScan(text: string): void {
    if (text === lastScannedText.current) return;
    lastScannedText.current = text;
    submitCode(text, () => setIsScanInvalid(true));
  }

  function submitTypedCode(): void {
    submitCode(typedCode, (error) => setTypedCodeError(describeCodeError(error, typedCode)));
  }

  return (
    <Screen>
      <StackHeader title="Join with a code" />
      <ScreenScrollView gap={16}>
        <Text color="textSecondary">
          On your other device, open Settings, then{" "}
          <Text variant="bodyStrong">Status and devices</Text>, then{" "}
          <Text variant="bodyStrong">Add a device</Text>.
        </Text>
        <SegmentedControl
          label="How to enter the code"
          options={INPUT_METHODS}
          value={inputMethod}
          onChange={setInputMethod}
        />
        {inputMethod === "scan" ? (
          <>
            <CodeScanner onScan={handleScan} onTypeInstead={() => setInputMethod("type")} />
            {isScanInvalid && (
              <Notice tone="danger" message="That QR code is not a Demitasse sync code." />
            )}
          </>
        ) : (
          <>
            <TextField
              label="Sync code"
              hint="32 characters. Capitals and spaces do not matter."
              placeholder="XXXX XXXX XXXX XXXX …"
              error={typedCodeError}
              value={typedCode}
              isCode
              autoFocus
              multiline
              minHeight={72}
              autoCapitalize="characters"
              keyboardType="ascii-capable"
              returnKeyType="go"
              submitBehavior="submit"
              onChangeText={(text) => {
                setTypedCode(text);
                setTypedCodeError(null);
              }}
              onSubmitEditing={submitTypedCode}
            />
            <Button label="Join" size="large" onPress={submitTypedCode} />
          </>
        )}
        <Text variant="caption" color="textTertiary">
          {isOn && "This device stops using its current code. "}
          Projects from both devices are combined, and none is removed. Join only a device of your
          own: it gets a copy of every project here.
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
