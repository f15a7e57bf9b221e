import { formatCount } from "../../domain/formatCount";
import { useRemainingQuestionCount } from "../../state/limits";

/** Undefined for members. */
export function useQuotaLabel(): string | undefined {
  const remainingCount = useRemainingQuestionCount();
  if (remainingCount === null) return undefined;
  if (remainingCount === 0) return "No questions left today";
  return `${formatCount(remainingCount, "question")} left today`;
}
