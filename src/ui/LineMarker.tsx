import type { ReactElement } from "react";
import Svg, { Circle } from "react-native-svg";
import { useUnistyles } from "react-native-unistyles";

import type { ColorRole } from "./theme";

/** The dot of the editor's error gutter. Decorative: state the meaning in text as well. */
export function LineMarker({ color }: { color: ColorRole }): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Svg aria-hidden width={8} height={8}>
      <Circle cx={4} cy={4} r={4} fill={theme.colors[color]} />
    </Svg>
  );
}
