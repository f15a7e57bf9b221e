import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { useValue } from "@legendapp/state/react";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { ConfirmDialog } from "./ConfirmDialog";
import { dialogQueue$, menu$ } from "./dialogs";
import { MenuSheet } from "./MenuSheet";
import { PromptDialog } from "./PromptDialog";
import { getCoveredViewProps, useIsAnySheetOpen } from "./sheetStack";
import { toast$ } from "./toasts";
import { ToastView } from "./ToastView";

/** Draws sheets, dialogs and toasts above `children`, in that order. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [dialog] = useValue(dialogQueue$);
  const menu = useValue(menu$);
  const toast = useValue(toast$);
  const isSheetOpen = useIsAnySheetOpen();
  return (
    <View style={styles.layer}>
      <View aria-hidden={dialog !== undefined} collapsable={false} style={styles.layer}>
        <BottomSheetModalProvider>
          <View {...getCoveredViewProps(isSheetOpen)} style={styles.layer}>
            {children}
          </View>
          {menu && <MenuSheet key={menu.id} title={menu.title} actions={menu.actions} />}
        </BottomSheetModalProvider>
      </View>
      {dialog?.kind === "confirm" && <ConfirmDialog key={dialog.id} request={dialog} />}
      {dialog?.kind === "prompt" && <PromptDialog key={dialog.id} request={dialog} />}
      {toast && <ToastView toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1 } });
