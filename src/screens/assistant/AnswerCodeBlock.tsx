import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { CodeBlock, type CodeBlockAction } from "../../components/CodeBlock/CodeBlock";
import { hasMainMethod } from "../../domain/java/mainMethod";
import { Button } from "../../ui/Button";
import { copyText } from "../../ui/copyText";
import { insertCode, openProgram } from "./codeActions";

type AnswerCodeBlockProps = { code: string; language: string };

export function AnswerCodeBlock({ code, language }: AnswerCodeBlockProps): ReactElement {
  const actions: CodeBlockAction[] = [
    { label: "Copy", icon: "copy-outline", onPress: () => copyText(code) },
    {
      label: "Insert into editor",
      icon: "return-down-back",
      isPrimary: true,
      onPress: () => insertCode(code),
    },
  ];
  return (
    <CodeBlock code={code} language={language} actions={actions}>
      {language === "java" && hasMainMethod(code) && (
        <View style={styles.footer}>
          <Button
            label="Open in editor"
            icon="open-outline"
            variant="plain"
            onPress={() => openProgram(code)}
          />
        </View>
      )}
    </CodeBlock>
  );
}

const styles = StyleSheet.create((theme) => ({
  footer: { borderTopWidth: 1, borderTopColor: theme.colors.border },
}));
