import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { StoreLoader } from "../../components/StoreLoader";
import { CATEGORY_IDS } from "../../domain/content/types";
import { countMarks } from "../../domain/learn/questionFilter";
import { getQuestions } from "../../state/content";
import { useRecords } from "../../state/lazyStore";
import { PROGRESS_STORES, questionProgressStore } from "../../state/progress";
import { IconButton } from "../../ui/IconButton";
import { LinkCard } from "../../ui/LinkCard";
import { Screen, ScreenScrollView } from "../../ui/Screen";
import { SectionLabel } from "../../ui/SectionLabel";
import { TabHeader } from "../../ui/TabHeader";
import { spacing } from "../../ui/theme";
import { CategoryCard } from "./CategoryCard";
import { ContinueCard } from "./ContinueCard";

export function LearnScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Learn">
        <IconButton icon="search" label="Search" onPress={() => router.push("/search")} />
      </TabHeader>
      <StoreLoader stores={PROGRESS_STORES}>
        <ScreenScrollView>
          <ContinueCard />
          <QuestionBankCard />
          <View style={styles.sectionLabel}>
            <SectionLabel>Tutorials</SectionLabel>
          </View>
          <View style={styles.grid}>
            {CATEGORY_IDS.map((categoryId) => (
              <CategoryCard key={categoryId} categoryId={categoryId} />
            ))}
          </View>
        </ScreenScrollView>
      </StoreLoader>
    </Screen>
  );
}

function QuestionBankCard(): ReactElement {
  const { none, known, review } = countMarks(getQuestions(), useRecords(questionProgressStore));
  const subtitle =
    known + review === 0
      ? `${none} interview and exam questions`
      : `${known} known · ${review} to review`;
  return (
    <LinkCard
      icon="help-circle"
      title="Question bank"
      subtitle={subtitle}
      onPress={() => router.push("/questions")}
    />
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: 8 },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: spacing.betweenCards },
});
