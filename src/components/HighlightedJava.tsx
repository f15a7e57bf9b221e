import { memo, type ReactElement, type ReactNode, useMemo } from "react";
import { Text as NativeText } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { highlightJava, type SyntaxRole } from "../domain/java/highlight";

/** Must be inside a `Text`, whose font it inherits. */
export function HighlightedJava({ code }: { code: string }): ReactNode {
  const tokens = useMemo(() => highlightJava(code), [code]);
  return tokens.map(({ text, role }, index) =>
    role ? <SyntaxToken key={index} text={text} syntaxRole={role} /> : text,
  );
}

type SyntaxTokenProps = { text: string; syntaxRole: SyntaxRole };

/** Memoized, so that a streaming block renders only its new tokens. */
const SyntaxToken = memo(function SyntaxToken({
  text,
  syntaxRole,
}: SyntaxTokenProps): ReactElement {
  return <NativeText style={styles.token(syntaxRole)}>{text}</NativeText>;
});

const styles = StyleSheet.create((theme) => ({
  token: (role: SyntaxRole) => ({ color: theme.syntax[role] }),
}));
