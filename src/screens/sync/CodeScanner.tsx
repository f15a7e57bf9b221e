import { CameraView, PermissionStatus, useCameraPermissions } from "expo-camera";
import { type ReactElement, useEffect, useState } from "react";
import { AppState, Linking, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { EmptyState, LoadingState } from "../../ui/EmptyState";
import { runAction } from "../../ui/overlays/toasts";
import { radius, themes } from "../../ui/theme";

type CodeScannerProps = {
  /** Called for every camera frame that shows a QR code. */
  onScan: (text: string) => void;
  onTypeInstead: () => void;
};

function openSettings(): void {
  runAction("Could not open Settings", () => Linking.openSettings());
}

export function CodeScanner({ onScan, onTypeInstead }: CodeScannerProps): ReactElement {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  // The user may have granted access in the system settings.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") runAction("Could not check camera access", refreshPermission);
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  function requestCameraAccess(): void {
    runAction("Could not open the camera", requestPermission);
  }

  if (!permission) return <LoadingState />;

  if (hasCameraFailed) {
    return (
      <Card>
        <EmptyState
          icon="videocam-off"
          title="The camera did not start"
          message="Another app may be using it. You can type the code instead."
        >
          <Button label="Type the code" onPress={onTypeInstead} />
        </EmptyState>
      </Card>
    );
  }

  if (permission.status === PermissionStatus.UNDETERMINED) {
    return (
      <Card>
        <EmptyState
          icon="scan"
          title="Scan the QR code"
          message="Demitasse uses the camera only to read your sync code."
        >
          <Button label="Use camera" icon="camera" onPress={requestCameraAccess} />
        </EmptyState>
      </Card>
    );
  }

  if (!permission.granted) {
    return (
      <Card>
        <EmptyState
          icon="videocam-off"
          title="Camera access is off"
          message="Allow Demitasse to use the camera, or type the code instead."
        >
          {permission.canAskAgain ? (
            <Button label="Allow camera" onPress={requestCameraAccess} />
          ) : (
            <Button label="Open settings" onPress={openSettings} />
          )}
          <Button label="Type the code" variant="secondary" onPress={onTypeInstead} />
        </EmptyState>
      </Card>
    );
  }

  return (
    <View
      accessible
      role="img"
      aria-label="Camera. Point it at the QR code."
      style={styles.viewport}
    >
      <CameraView
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={({ data }) => onScan(data)}
        onMountError={() => setHasCameraFailed(true)}
        style={{ flex: 1 }}
      />
      <View style={styles.target} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  viewport: {
    width: "100%",
    maxWidth: 420,
    aspectRatio: 1,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: radius.sheet,
    borderCurve: "continuous",
    backgroundColor: theme.colors.surfaceRaised,
  },
  target: {
    position: "absolute",
    inset: "18%",
    borderWidth: 3,
    borderRadius: radius.sheet,
    borderColor: themes.dark.colors.accent,
  },
}));
