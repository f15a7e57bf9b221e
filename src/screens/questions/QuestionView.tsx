import { type ReactElement, useRef, useState } from "react";
import { AccessibilityInfo, type LayoutChangeEvent, ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";

import { InlineMarkdown } from "../../components/Markdown/InlineMarkdown";
import { Markdown } from "../../components/Markdown/Markdown";
import { SampleBlock } from "../../components/SampleBlock";
import type { Question } from "../../domain/content/types";
import type { QuestionMark } from "../../domain/learn/progress";
import { useRecords } from "../../state/lazyStore";
import { questionProgressStore, setQuestionMark } from "../../state/progress";
import { Button } from "../../ui/Button";
import { Card } from "../../ui/Card";
import { Chip } from "../../ui/Chip";
import { playLightHaptic } from "../../ui/haptics";
import { columnStyle } from "../../ui/layout";
import { runAction } from "../../ui/overlays/toasts";
import { ScreenFooter } from "../../ui/Screen";
import { Text } from "../../ui/Text";
import { spacing } from "../../ui/theme";
import { ChoiceList } from "./ChoiceList";
import { DIFFICULTY_LABELS, DIFFICULTY_TONES, MARK_LABELS } from "./labels";
import type { QuestionResult } from "./SessionSummary";

/** How much of the content above the answer stays visible when the answer scrolls into view. */
const ANSWER_SCROLL_MARGIN = 300;

type QuestionViewProps = {
  question: Question;
  onFinish: (result: QuestionResult) => void;
};

export function QuestionView({ question, onFinish }: QuestionViewProps): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [isRevealed, setIsRevealed] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const savedMark = useRecords(questionProgressStore)[question.id]?.mark ?? "none";
  const isCorrect = selectedIndex === null ? null : !!question.choices[selectedIndex]?.isCorrect;
  const verdict = getVerdict(isCorrect);

  function revealAnswer(): void {
    setIsRevealed(true);
    AccessibilityInfo.announceForAccessibility(verdict.label);
  }

  function scrollToAnswer({ nativeEvent }: LayoutChangeEvent): void {
    const y = Math.max(0, nativeEvent.layout.y - ANSWER_SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  function saveMark(mark: QuestionMark): void {
    playLightHaptic();
    runAction("Could not save the mark", () => setQuestionMark(question.id, mark));
    onFinish({ mark, isCorrect });
  }

  return (
    <>
      <ScrollView ref={scrollRef} tabIndex={0}>
        <View style={styles.content}>
          <View style={styles.chips}>
            <Chip label={question.topic} />
            <Chip
              label={DIFFICULTY_LABELS[question.difficulty]}
              tone={DIFFICULTY_TONES[question.difficulty]}
            />
            {!question.sample && <Chip label={`Java ${question.javaVersion}+`} />}
            {savedMark !== "none" && (
              <Chip
                label={MARK_LABELS[savedMark]}
                tone={savedMark === "known" ? "success" : "accent"}
              />
            )}
          </View>
          <Text role="heading" variant="heading">
            <InlineMarkdown source={question.prompt} />
          </Text>
          {question.detailMd !== "" && <Markdown source={question.detailMd} />}
          {question.sample && (
            <SampleBlock isQuestion sample={question.sample} isResultVisible={isRevealed} />
          )}
          {question.choices.length > 0 && (
            <ChoiceList
              choices={question.choices}
              selectedIndex={selectedIndex}
              isRevealed={isRevealed}
              onSelect={setSelectedIndex}
            />
          )}
          {isRevealed && (
            <View onLayout={scrollToAnswer}>
              <Card style={styles.answer}>
                <Text role="heading" variant="sectionLabel" color={verdict.color}>
                  {verdict.label}
                </Text>
                <Markdown source={question.answerMd} />
              </Card>
            </View>
          )}
        </View>
      </ScrollView>
      <ScreenFooter>
        {isRevealed ? (
          <View style={styles.marks}>
            <Button
              size="large"
              variant={isCorrect === false ? "primary" : "secondary"}
              icon="repeat"
              label="Review"
              onPress={() => saveMark("review")}
              style={styles.markButton}
            />
            <Button
              size="large"
              variant={isCorrect === false ? "secondary" : "primary"}
              icon="checkmark"
              label="Known"
              onPress={() => saveMark("known")}
              style={styles.markButton}
            />
          </View>
        ) : (
          <Button
            size="large"
            variant={question.choices.length > 0 && isCorrect === null ? "secondary" : "primary"}
            label={isCorrect === null ? "Show answer" : "Check answer"}
            onPress={revealAnswer}
          />
        )}
      </ScreenFooter>
    </>
  );
}

function getVerdict(isCorrect: boolean | null): { label: string; color: "success" | "danger" } {
  if (isCorrect === null) return { label: "Answer", color: "success" };
  return isCorrect
    ? { label: "That's right", color: "success" }
    : { label: "Not quite", color: "danger" };
}

const styles = StyleSheet.create({
  content: {
    ...columnStyle,
    gap: spacing.betweenCards,
    paddingTop: 4,
    paddingBottom: spacing.betweenCards,
  },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  answer: { gap: 8 },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  markButton: { flexGrow: 1, minWidth: 130 },
});
