import type { QuickFix } from "../../domain/explanations/explanation";
import type { RunDiagnostic } from "../../domain/run/runRecord";
import type { SourceLocation } from "../../domain/run/stackTrace";

/** What the user can do from an explained error. */
export type ProblemActions = {
  onJump: (location: SourceLocation) => void;
  onApplyFix: (fix: QuickFix) => void;
  onOpenLesson: (lessonId: string) => void;
  /** Opens the input field, then runs again. Omitted where the input cannot be changed. */
  onAddInput?: () => void;
};

export type RunConsoleActions = ProblemActions & {
  onRun: () => void;
  onSetMainClass: () => void;
  onAskAssistant: (error: { diagnostics: RunDiagnostic[]; stderr: string }) => void;
};

export type RunConsoleProps = { projectId: string; actions: RunConsoleActions };
