import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { NavigationContext } from "expo-router/react-navigation";
import { type ReactElement, type ReactNode, use, useEffect, useRef, useState } from "react";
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
export function Sheet(props: SheetProps): ReactElement | null {
  // A modal ignores present() while it slides out, so each opening mounts a new one.
  const [openCount, setOpenCount] = useState(0);
  const [wasOpen, setWasOpen] = useState(false);
  if (props.isOpen !== wasOpen) {
    setWasOpen(props.isOpen);
    if (props.isOpen) setOpenCount(openCount + 1);
  }
  return openCount > 0 ? <SheetModal key={openCount} {...props} /> : null;
}

/** Mounts open and closes once. */
function SheetModal({ isOpen, title, onClose, children }: SheetProps): ReactElement {
  const modalRef = useRef<BottomSheetModal>(null);
  // The modal keeps the callbacks of an earlier render while it slides out.
  const isOpenRef = useRef(false);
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
    if (!isOpen) return;
    const modal = modalRef.current;
    isOpenRef.current = true;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isOpenRef.current = false;
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, [isOpen]);

  // A modal ignores dismiss() until it has been measured, and then slides in.
  function handleChange(index: number): void {
    if (index >= 0 && !isOpenRef.current) modalRef.current?.dismiss();
  }

  function handleDismiss(): void {
    if (isOpenRef.current) onClose();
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
      onChange={handleChange}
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
