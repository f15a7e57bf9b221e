import type { ReactElement } from "react";
import { TextInput, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { fonts, MIN_TOUCH_TARGET, radius } from "./theme";
import { useThemedInputProps } from "./useThemedInputProps";

type SearchFieldProps = {
  /** The placeholder and the accessibility label. */
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
};

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  const themedInputProps = useThemedInputProps();
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textTertiary" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...themedInputProps}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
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
