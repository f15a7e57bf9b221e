import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { InlineMarkdown } from "../../components/Markdown/InlineMarkdown";
import type { Choice } from "../../domain/content/types";
import { stripMarkdown } from "../../domain/search";
import { Card, PressableCard } from "../../ui/Card";
import { Icon } from "../../ui/Icon";
import { Text } from "../../ui/Text";
import { TONE_COLORS } from "../../ui/tones";

type ChoiceListProps = {
  choices: Choice[];
  selectedIndex: number | null;
  isRevealed: boolean;
  onSelect: (index: number) => void;
};

export function ChoiceList(props: ChoiceListProps): ReactElement {
  const { choices, selectedIndex, isRevealed, onSelect } = props;
  return (
    <View role={isRevealed ? undefined : "radiogroup"} style={styles.list}>
      {choices.map((choice, index) => {
        const isSelected = index === selectedIndex;
        if (isRevealed)
          return <RevealedChoice key={index} choice={choice} isSelected={isSelected} />;
        return (
          <PressableCard
            key={index}
            role="radio"
            aria-label={stripMarkdown(choice.textMd)}
            aria-checked={isSelected}
            isHighlighted={isSelected}
            onPress={() => onSelect(index)}
            style={styles.choice}
          >
            <Icon
              name={isSelected ? "radio-button-on" : "ellipse-outline"}
              color={isSelected ? "accent" : "textTertiary"}
            />
            <Text style={styles.text}>
              <InlineMarkdown source={choice.textMd} />
            </Text>
          </PressableCard>
        );
      })}
    </View>
  );
}

const CORRECT_STATE = { tone: "success", icon: "checkmark-circle", label: "Correct" } as const;
const WRONG_STATE = { tone: "danger", icon: "close-circle", label: "Your answer" } as const;

type RevealedChoiceProps = { choice: Choice; isSelected: boolean };

function RevealedChoice({ choice, isSelected }: RevealedChoiceProps): ReactElement {
  const wrongState = isSelected ? WRONG_STATE : null;
  const state = choice.isCorrect ? CORRECT_STATE : wrongState;
  return (
    <Card style={[styles.choice, state && styles.marked(state.tone)]}>
      <Icon name={state?.icon ?? "ellipse-outline"} color={state?.tone ?? "border"} />
      <Text color={state ? "textPrimary" : "textSecondary"} style={styles.text}>
        <InlineMarkdown source={choice.textMd} />
      </Text>
      {state && (
        <Text variant="captionStrong" color={state.tone} maxFontSizeMultiplier={1.2}>
          {state.label}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  list: { gap: 8 },
  choice: { flexDirection: "row", alignItems: "center", gap: 10, paddingVertical: 12 },
  text: { flex: 1 },
  marked: (tone: "success" | "danger") => ({
    borderColor: theme.colors[tone],
    backgroundColor: theme.colors[TONE_COLORS[tone].fill],
  }),
}));
