import type { ReactElement } from "react";

import type { OutputSegment } from "../../domain/run/output";
import { Text } from "../../ui/Text";

const STREAM_COLORS = { stdout: "textPrimary", stderr: "danger" } as const;

export function OutputText({ segments }: { segments: OutputSegment[] }): ReactElement {
  // A text view gives an empty last line no height, so that line gets a space.
  const text = segments.map((segment) => segment.text).join("");
  const hasEmptyLastLine = text === "" || text.endsWith("\n");
  return (
    <Text selectable variant="code" textBreakStrategy="simple">
      {segments.map((segment, index) => (
        <Text key={index} variant="code" color={STREAM_COLORS[segment.stream]}>
          {segment.text}
        </Text>
      ))}
      {hasEmptyLastLine && " "}
    </Text>
  );
}
