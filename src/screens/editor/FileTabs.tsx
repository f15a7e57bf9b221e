import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { isError } from "../../domain/diagnostic";
import { getBaseName } from "../../domain/fileTree";
import { IconButton } from "../../ui/IconButton";
import { LineMarker } from "../../ui/LineMarker";
import { Text } from "../../ui/Text";
import { MIN_TOUCH_TARGET, radius } from "../../ui/theme";
import { Touchable } from "../../ui/Touchable";
import type { WorkspaceState } from "./useWorkspace";

/** Later files get a tab once they are opened or have an error. */
const INITIAL_TAB_COUNT = 8;
const SCROLL_MARGIN = 72;

type FileTabsProps = { workspace: WorkspaceState; onFilesPress: () => void };

export function FileTabs({ workspace, onFilesPress }: FileTabsProps): ReactElement {
  const { files, activeFile, diagnostics, openFile } = workspace;
  const scrollRef = useRef<ScrollView>(null);
  const [offsetsById, setOffsetsById] = useState<Record<string, number>>({});
  const errorPaths = new Set(diagnostics.filter(isError).map(({ file }) => file));
  const tabs = files.filter(
    (file, index) =>
      index < INITIAL_TAB_COUNT ||
      file === activeFile ||
      file.id in offsetsById ||
      errorPaths.has(file.path),
  );

  const activeOffset = activeFile && offsetsById[activeFile.id];
  useEffect(() => {
    if (activeOffset !== undefined)
      scrollRef.current?.scrollTo({ x: Math.max(0, activeOffset - SCROLL_MARGIN) });
  }, [activeOffset]);

  return (
    <View style={styles.strip}>
      <IconButton
        icon="folder-outline"
        label="Files"
        variant="plain"
        color="textSecondary"
        onPress={onFilesPress}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        <View role="tablist" aria-label="Open files" style={styles.tabs}>
          {tabs.map((file) => {
            const isActive = file === activeFile;
            const hasError = errorPaths.has(file.path);
            return (
              <Touchable
                key={file.id}
                role="tab"
                aria-label={hasError ? `${file.path}, has errors` : file.path}
                aria-selected={isActive}
                onPress={() => openFile(file.id)}
                onLayout={({ nativeEvent }) =>
                  setOffsetsById((offsets) => ({ ...offsets, [file.id]: nativeEvent.layout.x }))
                }
                style={styles.tab}
              >
                <View style={[styles.pill, isActive && styles.activePill]}>
                  {hasError && <LineMarker color="danger" />}
                  <Text
                    variant="codeLabel"
                    color={isActive ? "accent" : "textTertiary"}
                    maxFontSizeMultiplier={1.4}
                  >
                    {getBaseName(file.path)}
                  </Text>
                </View>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: {
    flexDirection: "row",
    paddingLeft: 2,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderColor: theme.colors.border,
  },
  tabs: { flexDirection: "row", paddingRight: 12 },
  tab: { minHeight: MIN_TOUCH_TARGET, justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: radius.pill,
  },
  activePill: { backgroundColor: theme.colors.accentSoft },
}));
