import { LegendList } from "@legendapp/list/react-native";
import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { listProjects } from "../../state/projects/projectStore";
import { EmptyState } from "../../ui/EmptyState";
import { useScrollContentStyle } from "../../ui/layout";
import { LinkCard } from "../../ui/LinkCard";
import { SearchField } from "../../ui/SearchField";
import { SectionLabel } from "../../ui/SectionLabel";
import { ProjectCard } from "./ProjectCard";
import { openQuickRunEditor } from "./projectCommands";

const MIN_PROJECT_COUNT_FOR_SEARCH = 8;

export function ProjectList({ projectCount }: { projectCount: number }): ReactElement {
  const [query, setQuery] = useState("");
  const searchTerm = query.trim().toLowerCase();
  // A string, so that typing in an editor above this screen re-renders only that project's card.
  const joinedIds = useValue(() =>
    listProjects()
      .filter((project) => project.name.toLowerCase().includes(searchTerm))
      .map((project) => project.id)
      .join(" "),
  );
  const projectIds = joinedIds === "" ? [] : joinedIds.split(" ");

  return (
    <LegendList
      data={projectIds}
      keyExtractor={(projectId) => projectId}
      renderItem={({ item }) => <ProjectCard projectId={item} />}
      estimatedItemSize={100}
      recycleItems
      maintainVisibleContentPosition={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ flex: 1 }}
      contentContainerStyle={useScrollContentStyle()}
      ListHeaderComponent={
        <View style={styles.header}>
          <LinkCard
            icon="flash"
            title="Quick run"
            subtitle="Paste a snippet and run it"
            isHighlighted
            onPress={openQuickRunEditor}
          />
          {(projectCount >= MIN_PROJECT_COUNT_FOR_SEARCH || query !== "") && (
            <SearchField label="Search projects" value={query} onChangeText={setQuery} />
          )}
          {projectIds.length > 0 && <SectionLabel>Recent</SectionLabel>}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="search"
          title="No matches"
          message="No project has that name. Try fewer letters."
        />
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: 20, paddingTop: 4, paddingBottom: 12 } });
