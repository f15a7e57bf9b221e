import type { ReactElement } from "react";
import { View } from "react-native";
import { SvgXml } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { applyDiagramTheme, getDiagramAspectRatio } from "../../domain/content/diagram";
import { Card } from "../../ui/Card";
import { fonts } from "../../ui/theme";

const DIAGRAM_FONTS = { sans: fonts.regular, bold: fonts.semibold, mono: fonts.mono };
const MAX_DIAGRAM_WIDTH = 420;

export function Diagram({ svg, description }: { svg: string; description: string }): ReactElement {
  const { theme } = useUnistyles();
  const colors = { ...theme.colors, ...theme.syntax };
  return (
    <Card>
      <View
        accessible
        role="img"
        aria-label={description}
        style={styles.frame(getDiagramAspectRatio(svg))}
      >
        <SvgXml
          xml={applyDiagramTheme(svg, { colors, fonts: DIAGRAM_FONTS })}
          width="100%"
          height="100%"
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: (aspectRatio: number) => ({
    width: "100%",
    maxWidth: MAX_DIAGRAM_WIDTH,
    alignSelf: "center",
    aspectRatio,
  }),
});
