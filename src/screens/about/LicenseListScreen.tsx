import { LegendList } from "@legendapp/list/react-native";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import licenses from "../../../assets/licenses.json";
import { useScrollContentStyle } from "../../ui/layout";
import { ListRow } from "../../ui/ListRow";
import { Screen } from "../../ui/Screen";
import { StackHeader } from "../../ui/StackHeader";
import { spacing } from "../../ui/theme";

export function LicenseListScreen(): ReactElement {
  const contentStyle = useScrollContentStyle();
  // ListRow has its own padding, so this aligns its text with the screen margin.
  const sidePadding = spacing.screen - spacing.insideCard;
  return (
    <Screen>
      <StackHeader
        title="Open-source licences"
        subtitle={`${licenses.length} fonts and libraries`}
      />
      <LegendList
        data={licenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => <LicenseRow name={item.name} license={item.license} />}
        style={{ flex: 1 }}
        contentContainerStyle={{
          ...contentStyle,
          paddingLeft: sidePadding,
          paddingRight: sidePadding,
        }}
        recycleItems
      />
    </Screen>
  );
}

function LicenseRow({ name, license }: { name: string; license: string }): ReactElement {
  return (
    <View style={styles.row}>
      <ListRow
        title={name}
        subtitle={license}
        hasChevron
        onPress={() => router.push({ pathname: "/license", params: { name } })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: {
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
}));
