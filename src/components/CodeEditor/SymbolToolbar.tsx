import { type ReactElement, type RefObject, useEffect, useEffectEvent, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import type { CodeEditorHandle } from "./CodeEditor";
import { PINNED_KEYS, SCROLLING_KEYS, type SymbolKey } from "./symbolKeys";

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 60;

type SymbolToolbarProps = { editorRef: RefObject<CodeEditorHandle | null> };

function KeyButton({
  symbolKey,
  editorRef,
}: SymbolToolbarProps & { symbolKey: SymbolKey }): ReactElement {
  const { label, symbol = "", icon, command, isRepeatable } = symbolKey;
  const [isHeld, setIsHeld] = useState(false);

  function pressKey(): void {
    if (command) editorRef.current?.runCommand(command);
    else editorRef.current?.insertText(symbol);
  }

  const repeatKey = useEffectEvent(pressKey);
  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => repeatKey(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return (
    <Touchable
      aria-label={label}
      onPress={pressKey}
      delayLongPress={REPEAT_DELAY_MS}
      onLongPress={isRepeatable ? () => setIsHeld(true) : undefined}
      onPressOut={() => setIsHeld(false)}
      style={styles.target}
    >
      <View style={styles.key}>
        {icon ? (
          <Icon name={icon} size={18} />
        ) : (
          <Text variant="code" maxFontSizeMultiplier={1.3} style={styles.symbol}>
            {symbol}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The row of keys above the keyboard. Pressing one leaves the editor focused. */
export function SymbolToolbar({ editorRef }: SymbolToolbarProps): ReactElement {
  return (
    <View role="toolbar" aria-label="Symbols" style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        <View style={styles.keys}>
          {SCROLLING_KEYS.map((key) => (
            <KeyButton key={key.label} symbolKey={key} editorRef={editorRef} />
          ))}
        </View>
      </ScrollView>
      <View style={[styles.keys, styles.pinnedKeys]}>
        {PINNED_KEYS.map((key) => (
          <KeyButton key={key.label} symbolKey={key} editorRef={editorRef} />
        ))}
        <Touchable
          aria-label="Hide keyboard"
          onPress={() => editorRef.current?.blur()}
          style={[styles.target, styles.hideKey]}
        >
          <Icon name="keypad-outline" size={16} color="textSecondary" />
          <Icon name="chevron-down" size={12} color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  toolbar: {
    flexDirection: "row",
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
  },
  keys: { flexDirection: "row", paddingHorizontal: 3 },
  pinnedKeys: { borderLeftWidth: StyleSheet.hairlineWidth, borderColor: theme.colors.border },
  target: { width: MIN_TOUCH_TARGET, height: 50, paddingHorizontal: 3, paddingVertical: 6 },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 9,
    borderCurve: "continuous",
    backgroundColor: theme.colors.surfaceRaised,
  },
  hideKey: { alignItems: "center", justifyContent: "center" },
  symbol: { fontSize: 17, lineHeight: 24 },
}));
