import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Sample } from "../domain/content/types";
import { JAVA_VERSIONS } from "../domain/javaVersion";
import { openSample } from "../state/projects/scratchProjects";
import { runAction } from "../ui/overlays/toasts";
import { CodeBlock, type CodeBlockAction, CodeBlockFooter } from "./CodeBlock/CodeBlock";

const ERROR_LABELS = { exception: "Throws", compileError: "Compile error" };

type SampleBlockProps = {
  sample: Sample;
  /** A question's answer may hold only for its stated version, so it opens with exactly that. */
  isQuestion?: boolean;
  isResultVisible?: boolean;
};

export function SampleBlock(props: SampleBlockProps): ReactElement {
  const { sample, isQuestion = false, isResultVisible = true } = props;
  const { code, files, mainFile, javaVersion, args, stdin, output, error } = sample;
  const versionSuffix = javaVersion === JAVA_VERSIONS[0] ? "" : ` · Java ${javaVersion}+`;
  const title = isQuestion ? `Java ${javaVersion}` : `${sample.title}${versionSuffix}`;

  async function openInEditor(): Promise<void> {
    const project = await openSample({
      name: isQuestion ? "Question" : sample.title,
      files,
      mainFile,
      args,
      stdin,
      minimumJavaVersion: javaVersion,
      exactJavaVersion: isQuestion ? javaVersion : undefined,
    });
    router.push(`/editor/${project.id}`);
  }

  const openAction: CodeBlockAction = {
    label: "Open in editor",
    icon: "open-outline",
    isPrimary: true,
    onPress: () => runAction("Could not open the sample", openInEditor),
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
