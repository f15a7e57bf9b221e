import type { ReactElement } from "react";

import type { RunFailure, RunRecord } from "../../domain/run/runRecord";
import { Button } from "../../ui/Button";
import type { IconName } from "../../ui/Icon";
import { Notice } from "../../ui/Notice";

const FAILURE_NOTICES: Record<
  RunFailure["reason"],
  { icon: IconName; title: string; message: string }
> = {
  offline: {
    icon: "cloud-offline",
    title: "Needs a connection",
    message:
      "Java runs on our server, which cannot be reached right now. Your code is kept on this device.",
  },
  connectionLost: {
    icon: "cloud-offline",
    title: "The connection was lost",
    message: "The result of this run did not arrive. Your code is kept on this device.",
  },
  busy: {
    icon: "hourglass",
    title: "The server is busy",
    message: "There are too many runs right now. Wait a moment, then try again.",
  },
  serverError: {
    icon: "warning",
    title: "The server could not run this",
    message: "The problem is on our side, not in your code.",
  },
  rejected: {
    icon: "warning",
    title: "This run was not accepted",
    message: "Check the arguments, the input and the size of the files.",
  },
};

export function getFailureNotice(
  failure: RunFailure | null,
): (typeof FAILURE_NOTICES)[RunFailure["reason"]] {
  const notice = FAILURE_NOTICES[failure?.reason ?? "serverError"];
  return failure?.message
    ? { ...notice, message: `${notice.message}\n${failure.message}` }
    : notice;
}

/** Says why a finished run is incomplete. Draws nothing for a complete one. */
export function RunNotices({
  record,
  onRetry,
}: {
  record: RunRecord;
  onRetry: () => void;
}): ReactElement {
  return (
    <>
      {record.outputTruncated && (
        <Notice
          icon="cut"
          title="Output was cut off at 1 MB"
          message="The program kept running, but the rest is not shown."
        />
      )}
      {record.status === "timedOut" && (
        <Notice
          tone="warning"
          icon="timer"
          title="Timed out after 10 seconds"
          message="Look for a loop whose condition never becomes false, or a thread that waits forever."
        />
      )}
      {record.status === "failed" && (
        <Notice tone="warning" {...getFailureNotice(record.failure)}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </Notice>
      )}
    </>
  );
}
