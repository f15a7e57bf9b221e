import { useValue } from "@legendapp/state/react";
import { Redirect } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { removeSeparators } from "../../domain/sync/pairingCode";
import { pairingCode$, requestSync } from "../../state/sync/syncActions";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { navigateBack } from "../../ui/navigateBack";
import { Notice } from "../../ui/Notice";
import { copyText } from "../../ui/copyText";
import { Screen, ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { Text } from "../../ui/Text";
import { fonts } from "../../ui/theme";
import { QrCode } from "./QrCode";

function finishPairing(): void {
  // The device that just joined may have uploaded projects of its own.
  void requestSync();
  navigateBack();
}

export function PairScreen(): ReactElement {
  const pairingCode = useValue(pairingCode$);
  if (pairingCode === null) return <Redirect href="/sync" />;

  const groups = pairingCode.split(" ");
  return (
    <Screen>
      <StackHeader title="Add a device" onBack={finishPairing} />
      <ScreenScrollView gap={16}>
        <Text color="textSecondary">
          On your other device, open Settings and choose{" "}
          <Text variant="bodyStrong">Join with a code</Text>. Then scan or type this code.
        </Text>
        <Card style={styles.card}>
          <QrCode text={removeSeparators(pairingCode)} label="QR code of your sync code" />
          <Text selectable testID="pairing-code" style={styles.code}>
            {groups.slice(0, 4).join(" ")}
            {"\n"}
            {groups.slice(4).join(" ")}
          </Text>
          <View>
            <Button
              label="Copy code"
              icon="copy-outline"
              variant="secondary"
              onPress={() => copyText(pairingCode, "Sync code copied")}
            />
          </View>
        </Card>
        <Notice
          icon="lock-closed"
          title="Keep this code private"
          message="Anyone who has it can read and change your projects. We cannot recover it."
        />
      </ScreenScrollView>
      <ScreenFooter>
        <Button label="Done" size="large" onPress={finishPairing} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", gap: 16, paddingVertical: 20 },
  code: { fontFamily: fonts.monoSemibold, fontSize: 19, lineHeight: 30, textAlign: "center" },
});
