import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { DIFFICULTIES } from "../../domain/content/types";
import { formatCount } from "../../domain/formatCount";
import { JAVA_VERSIONS } from "../../domain/javaVersion";
import { QUESTION_MARKS } from "../../domain/learn/progress";
import {
  filterQuestions,
  groupByTopic,
  type QuestionFilter,
} from "../../domain/learn/questionFilter";
import { getQuestions } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { questionProgressStore } from "../../state/progress";
import { Button } from "../../ui/Button";
import { ChoiceChip } from "../../ui/Chip";
import { SectionLabel } from "../../ui/SectionLabel";
import { Sheet } from "../../ui/Sheet";
import { DIFFICULTY_LABELS, MARK_LABELS } from "./labels";

type FilterSheetProps = {
  isOpen: boolean;
  filter: QuestionFilter;
  onChange: (filter: QuestionFilter) => void;
  onClose: () => void;
};

export function FilterSheet({ isOpen, filter, onChange, onClose }: FilterSheetProps): ReactElement {
  const matches = filterQuestions(getQuestions(), filter, useRecords(questionProgressStore));
  return (
    <Sheet isOpen={isOpen} title="Filter questions" onClose={onClose}>
      <OptionGroup
        label="Difficulty"
        options={DIFFICULTIES}
        getOptionLabel={(difficulty) => DIFFICULTY_LABELS[difficulty]}
        value={filter.difficulty}
        onChange={(difficulty) => onChange({ ...filter, difficulty })}
      />
      <OptionGroup
        label="Mark"
        options={QUESTION_MARKS}
        getOptionLabel={(mark) => MARK_LABELS[mark]}
        value={filter.mark}
        onChange={(mark) => onChange({ ...filter, mark })}
      />
      <OptionGroup
        label="Up to version"
        options={JAVA_VERSIONS}
        getOptionLabel={(version) => `Java ${version}`}
        value={filter.javaVersion}
        onChange={(javaVersion) => onChange({ ...filter, javaVersion })}
      />
      <OptionGroup
        label="Topic"
        options={groupByTopic(getQuestions()).map(({ topic }) => topic)}
        getOptionLabel={(topic) => topic}
        value={filter.topic}
        onChange={(topic) => onChange({ ...filter, topic })}
      />
      <Button
        size="large"
        label={`Apply (${formatCount(matches.length, "question")})`}
        onPress={onClose}
      />
    </Sheet>
  );
}

type OptionGroupProps<Option> = {
  label: string;
  options: readonly Option[];
  getOptionLabel: (option: Option) => string;
  value: Option | undefined;
  onChange: (value: Option | undefined) => void;
};

function OptionGroup<Option extends string>(props: OptionGroupProps<Option>): ReactElement {
  const { label, options, getOptionLabel, value, onChange } = props;
  return (
    <View>
      <SectionLabel>{label}</SectionLabel>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {[undefined, ...options].map((option) => (
          <ChoiceChip
            key={option ?? "any"}
            label={option === undefined ? "Any" : getOptionLabel(option)}
            isSelected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginBottom: -6 },
});
