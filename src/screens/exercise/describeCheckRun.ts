import { getFailureNotice } from "../../components/RunConsole/RunNotices";
import { formatCount } from "../../domain/formatCount";
import type { CheckRun } from "../../state/exercises";

export function describeCheckRun({ record, results }: CheckRun): string {
  if (record.status === "failed") return getFailureNotice(record.failure).title;
  if (record.status === "compileError") return "This doesn't compile yet";
  const passedCount = results.filter((result) => result.isPassed).length;
  return `${passedCount} of ${formatCount(results.length, "check")} passed`;
}
