import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, use, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { IconButton } from "./IconButton";
import { getCoveredViewProps, useSheetStack } from "./overlays/sheetStack";
import { SheetBackground, SheetHandle } from "./SheetParts";
import { Text } from "./Text";
import { spacing } from "./theme";
import { useAndroidBack } from "./useAndroidBack";

const MAX_SHEET_WIDTH = 560;
const ANIMATION_CONFIG = { duration: 220 };

type SheetProps = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
};

function SheetBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
  );
}

/**
 * A modal sheet as tall as its content. The content renders in a portal at the root, so it cannot
 * read the screen's React context: navigate with `router`, not with a hook.
 */
export function Sheet({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  // Calling dismiss() on a modal that is not presented makes it ignore the next present().
  const isPresentedRef = useRef(false);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const navigation = use(NavigationContext);
  const { isCovered } = useSheetStack(isOpen);
  useAndroidBack(isOpen, onClose);

  // A link or a shared file can open another screen, above which the portal would stay.
  useEffect(() => {
    if (isOpen) return navigation?.addListener("blur", onClose);
  }, [isOpen, navigation, onClose]);

  useEffect(() => {
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + 16}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          {...getCoveredViewProps(isCovered)}
          onAccessibilityEscape={onClose}
          style={styles.content}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {children}
        </View>
        <BottomInsetSpacer />
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Reads the inset in the portal, since a tab's own inset is relative to the tab bar. */
function BottomInsetSpacer(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom }} />;
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingHorizontal: spacing.screen, paddingBottom: spacing.screen },
  header: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
