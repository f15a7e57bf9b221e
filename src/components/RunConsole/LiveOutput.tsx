import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { View } from "react-native";

import { MAX_LIVE_BLOCK_COUNT } from "../../domain/run/outputTail";
import { findRunRecord } from "../../state/runs/runStore";
import { OutputBlockView, type OutputBlockViewProps } from "./OutputBlockView";

type LiveOutputProps = Omit<OutputBlockViewProps, "block"> & { projectId: string };

/** The first blocks of the output. Each subscribes to its own text, so only the last one redraws. */
export function LiveOutput(props: LiveOutputProps): ReactElement {
  const blockCount = useValue(() =>
    Math.min(findRunRecord(props.projectId)?.output.length ?? 0, MAX_LIVE_BLOCK_COUNT),
  );
  return (
    <View>
      {Array.from({ length: blockCount }, (_item, index) => (
        <LiveBlock key={index} {...props} index={index} />
      ))}
    </View>
  );
}

function LiveBlock({
  projectId,
  index,
  paths,
  onJump,
}: LiveOutputProps & { index: number }): ReactElement | null {
  const block = useValue(() => findRunRecord(projectId)?.output[index]);
  return block ? <OutputBlockView block={block} paths={paths} onJump={onJump} /> : null;
}
