import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { fonts, MIN_TOUCH_TARGET, radius } from "./theme";

type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={theme.colors.textTertiary}
        cursorColor={theme.colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={2}
        style={styles.input}
      />
      {props.value !== "" && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="textTertiary"
          onPress={() => props.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: 14,
    borderRadius: radius.pill,
    backgroundColor: theme.colors.surfaceRaised,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    outlineWidth: 0,
    outlineStyle: "solid",
    color: theme.colors.textPrimary,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
}));
