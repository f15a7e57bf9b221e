import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoreLoader } from "../../components/StoreLoader";
import { formatCount } from "../../domain/formatCount";
import {
  countMarks,
  filterQuestions,
  groupByTopic,
  type QuestionFilter,
} from "../../domain/learn/questionFilter";
import { getQuestions } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { PROGRESS_STORES, questionProgressStore } from "../../state/progress";
import { Button } from "../../ui/Button";
import { ChoiceChip } from "../../ui/Chip";
import { EmptyState } from "../../ui/EmptyState";
import { IconButton } from "../../ui/IconButton";
import { LinkCard } from "../../ui/LinkCard";
import { ListSection } from "../../ui/ListSection";
import { Screen, ScreenFooter, ScreenScrollView } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { FilterSheet } from "./FilterSheet";
import { DIFFICULTY_LABELS, MARK_LABELS } from "./labels";
import { MarkCounts } from "./MarkCounts";
import { TopicRow } from "./TopicRow";

export function QuestionBankScreen(): ReactElement {
  const [filter, setFilter] = useState<QuestionFilter>({});
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  return (
    <Screen>
      <StackHeader title="Question bank" subtitle={formatCount(getQuestions().length, "question")}>
        <IconButton icon="options-outline" label="Filter" onPress={() => setIsFilterOpen(true)} />
      </StackHeader>
      <StoreLoader stores={PROGRESS_STORES}>
        <QuestionBankOverview filter={filter} onChangeFilter={setFilter} />
        <FilterSheet
          isOpen={isFilterOpen}
          filter={filter}
          onChange={setFilter}
          onClose={() => setIsFilterOpen(false)}
        />
      </StoreLoader>
    </Screen>
  );
}

type FilterProps = { filter: QuestionFilter; onChangeFilter: (filter: QuestionFilter) => void };

function startPractice(filter: QuestionFilter): void {
  router.push({ pathname: "/practice", params: filter });
}

function QuestionBankOverview({ filter, onChangeFilter }: FilterProps): ReactElement {
  const progressById = useRecords(questionProgressStore);
  const questions = filterQuestions(getQuestions(), filter, progressById);
  const counts = countMarks(questions, progressById);
  return (
    <>
      <ScreenScrollView>
        <ActiveFilters filter={filter} onChangeFilter={onChangeFilter} />
        {questions.length === 0 ? (
          <EmptyState icon="options" title="No questions match" message="Try removing a filter.">
            <Button label="Clear filters" onPress={() => onChangeFilter({})} />
          </EmptyState>
        ) : (
          <>
            <MarkCounts counts={counts} />
            {counts.review > 0 && (
              <LinkCard
                isHighlighted
                icon="repeat"
                title="Review session"
                subtitle={`${formatCount(counts.review, "question")} you marked`}
                onPress={() => startPractice({ ...filter, mark: "review" })}
              />
            )}
            <View style={styles.topics}>
              <ListSection title="Topics">
                {groupByTopic(questions).map((group) => (
                  <TopicRow
                    key={group.topic}
                    topic={group.topic}
                    counts={countMarks(group.questions, progressById)}
                    onPress={() => startPractice({ ...filter, topic: group.topic })}
                  />
                ))}
              </ListSection>
            </View>
          </>
        )}
      </ScreenScrollView>
      {questions.length > 0 && (
        <ScreenFooter>
          <Button size="large" label="Start practice" onPress={() => startPractice(filter)} />
        </ScreenFooter>
      )}
    </>
  );
}

function ActiveFilters({ filter, onChangeFilter }: FilterProps): ReactElement | null {
  const chips = [
    { key: "topic", label: filter.topic },
    { key: "difficulty", label: filter.difficulty && DIFFICULTY_LABELS[filter.difficulty] },
    { key: "javaVersion", label: filter.javaVersion && `Up to Java ${filter.javaVersion}` },
    { key: "mark", label: filter.mark && MARK_LABELS[filter.mark] },
  ].flatMap(({ key, label }) => (label ? { key, label } : []));
  if (chips.length === 0) return null;
  return (
    <View style={styles.chips}>
      {chips.map(({ key, label }) => (
        <ChoiceChip
          key={key}
          role="checkbox"
          label={label}
          isSelected
          onPress={() => onChangeFilter({ ...filter, [key]: undefined })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8, marginVertical: -6 },
  topics: { marginTop: 8 },
});
