import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { type ReactElement, type Ref, useState } from "react";
import { TextInput, type TextInputProps, type TextStyle, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Text } from "./Text";
import { fonts, radius } from "./theme";
import { useIosAnnouncement } from "./useIosAnnouncement";
import { useThemedInputProps } from "./useThemedInputProps";

const LITERAL_INPUT_PROPS: TextInputProps = {
  autoCapitalize: "none",
  autoComplete: "off",
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
  importantForAutofill: "no",
};

type TextFieldProps = Omit<TextInputProps, "style"> & {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  error?: string | null;
  /** Monospace, without autocorrect or capitalization. */
  isCode?: boolean;
  /** For a multiline field. */
  minHeight?: number;
  maxHeight?: number;
};

export function TextField({
  label,
  hint,
  error,
  isCode = false,
  minHeight = 48,
  maxHeight,
  ...props
}: TextFieldProps): ReactElement {
  const { theme } = useUnistyles();
  const themedInputProps = useThemedInputProps();
  const [isFocused, setIsFocused] = useState(false);
  useIosAnnouncement(error);
  const isInsideSheet = useBottomSheetInternal(true) !== null;
  // BottomSheetTextInput takes the same props and forwards its ref to a TextInput.
  const Input = isInsideSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
  const restingBorderColor = isFocused ? theme.colors.accent : theme.colors.border;

  // A plain object, since Unistyles does not manage BottomSheetTextInput.
  const inputStyle: TextStyle = {
    minHeight,
    maxHeight,
    paddingHorizontal: 14,
    paddingVertical: 12,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: error ? theme.colors.danger : restingBorderColor,
    outlineWidth: 0,
    outlineStyle: "solid",
    backgroundColor: isInsideSheet ? theme.colors.background : theme.colors.surface,
    color: theme.colors.textPrimary,
    fontFamily: isCode ? fonts.mono : fonts.regular,
    fontSize: isCode ? 14 : 16,
    textAlignVertical: props.multiline ? "top" : "center",
  };

  return (
    <View style={styles.field}>
      <Text variant="sectionLabel" color="textTertiary">
        {label}
      </Text>
      <Input
        aria-label={label}
        {...themedInputProps}
        {...(isCode && LITERAL_INPUT_PROPS)}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={inputStyle}
      />
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      {!error && hint !== undefined && (
        <Text variant="caption" color="textTertiary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 8 } });
