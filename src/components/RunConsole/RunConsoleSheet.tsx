import BottomSheet from "@gorhom/bottom-sheet";
import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { SheetBackground, SheetHandle } from "../../ui/SheetParts";
import { useAndroidBack } from "../../ui/useAndroidBack";
import type { RunConsoleActions, RunConsoleProps } from "./actions";
import { ConsoleBody } from "./ConsoleBody";
import { ConsoleHeader } from "./ConsoleHeader";
import { useResultFeedback } from "./useResultFeedback";

const COLLAPSED_HEIGHT_RATIO = 0.5;
const MIN_COLLAPSED_HEIGHT = 376;
/** The expanded sheet leaves the screen's header, and so Run, uncovered. */
const SCREEN_HEADER_HEIGHT = 64;
const ANIMATION_CONFIG = { duration: 200 };

type RunConsoleSheetProps = RunConsoleProps & {
  isOpen: boolean;
  onClose: () => void;
  /** Reports how much of the parent's bottom the collapsed sheet covers; 0 when it is closed. */
  onHeightChange: (height: number) => void;
};

// The library takes the handle as a component without props, so its content comes by context.
const HandleContentContext = createContext<ReactNode>(null);

function ConsoleHandle(): ReactNode {
  return use(HandleContentContext);
}

/** The console as a non-modal sheet. Render it last in the screen, which it overlays. */
export function RunConsoleSheet({ isOpen, ...props }: RunConsoleSheetProps): ReactElement {
  const [parentHeight, setParentHeight] = useState(0);
  useResultFeedback(props.projectId);
  return (
    <View
      pointerEvents="box-none"
      onLayout={(event) => setParentHeight(event.nativeEvent.layout.height)}
      style={styles.overlay}
    >
      {isOpen && parentHeight > 0 && <OpenSheet {...props} parentHeight={parentHeight} />}
    </View>
  );
}

function OpenSheet({
  projectId,
  actions,
  parentHeight,
  onClose,
  onHeightChange,
}: Omit<RunConsoleSheetProps, "isOpen"> & { parentHeight: number }): ReactElement {
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [handleHeight, setHandleHeight] = useState(0);
  const expandedHeight = parentHeight - useSafeAreaInsets().top - SCREEN_HEADER_HEIGHT;
  const preferredHeight = Math.max(
    Math.round(parentHeight * COLLAPSED_HEIGHT_RATIO),
    MIN_COLLAPSED_HEIGHT,
  );
  const collapsedHeight = Math.min(preferredHeight, expandedHeight - 1);

  const reportHeight = useEffectEvent(onHeightChange);
  useEffect(() => {
    reportHeight(collapsedHeight);
    return () => reportHeight(0);
  }, [collapsedHeight]);
  useAndroidBack(true, onClose);

  // An action on the code collapses the sheet, so that its effect is visible.
  const sheetActions: RunConsoleActions = {
    ...actions,
    onJump(location) {
      sheetRef.current?.collapse();
      actions.onJump(location);
    },
    onApplyFix(fix) {
      sheetRef.current?.collapse();
      actions.onApplyFix(fix);
    },
  };

  const handleContent = (
    <View onLayout={(event) => setHandleHeight(event.nativeEvent.layout.height)}>
      <SheetHandle />
      <ConsoleHeader projectId={projectId} onRun={actions.onRun} onClose={onClose} />
    </View>
  );

  return (
    <View
      role="region"
      aria-label="Console"
      pointerEvents="box-none"
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <HandleContentContext value={handleContent}>
        <BottomSheet
          ref={sheetRef}
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          snapPoints={[collapsedHeight, expandedHeight]}
          enableDynamicSizing={false}
          enablePanDownToClose
          // The sheet is dragged by its header, so that the output scrolls at either height.
          enableContentPanningGesture={false}
          animationConfigs={ANIMATION_CONFIG}
          backgroundComponent={SheetBackground}
          handleComponent={ConsoleHandle}
          onChange={(index) => setIsExpanded(index === 1)}
          onClose={onClose}
        >
          <View style={{ height: (isExpanded ? expandedHeight : collapsedHeight) - handleHeight }}>
            <ConsoleBody projectId={projectId} actions={sheetActions} />
          </View>
        </BottomSheet>
      </HandleContentContext>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 },
});
