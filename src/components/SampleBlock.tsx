import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Sample } from "../domain/content/types";
import { openSample } from "../state/projects/scratchProjects";
import { runAction } from "../ui/overlays/toasts";
import { CodeBlock, type CodeBlockAction, CodeBlockFooter } from "./CodeBlock/CodeBlock";

const ERROR_LABELS = { exception: "Throws", compileError: "Compile error" };

type SampleBlockProps = { sample: Sample; isResultVisible?: boolean };

export function SampleBlock({ sample, isResultVisible = true }: SampleBlockProps): ReactElement {
  const { code, files, mainFile, args, stdin, output, error } = sample;
  const title = [sample.title, `Java ${sample.javaVersion}+`].filter(Boolean).join(" · ");
  const openAction: CodeBlockAction = {
    label: "Open in editor",
    icon: "open-outline",
    isPrimary: true,
    onPress: () =>
      runAction("Could not open the sample", async () => {
        const name = sample.title || "Question";
        const minimumJavaVersion = sample.javaVersion;
        const project = await openSample({
          name,
          files,
          mainFile,
          minimumJavaVersion,
          args,
          stdin,
        });
        router.push(`/editor/${project.id}`);
      }),
  };

  return (
    <View style={styles.files}>
      {files
        .filter((file) => file.path !== mainFile)
        .map((file) => (
          <CodeBlock key={file.path} title={file.path} code={file.content.trimEnd()} />
        ))}
      <CodeBlock title={title} code={code} actions={[openAction]}>
        {args !== "" && <CodeBlockFooter label="Arguments" text={args} />}
        {stdin !== "" && <CodeBlockFooter label="Input" text={stdin} />}
        {isResultVisible && output !== "" && <CodeBlockFooter label="Output" text={output} />}
        {isResultVisible && error && (
          <CodeBlockFooter isError label={ERROR_LABELS[error.kind]} text={error.message} />
        )}
      </CodeBlock>
    </View>
  );
}

const styles = StyleSheet.create({ files: { gap: 8 } });
