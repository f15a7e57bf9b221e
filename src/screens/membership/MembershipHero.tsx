import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconTile } from "../../ui/IconTile";
import { Text } from "../../ui/Text";

type MembershipHeroProps = { title: string; message: string };

export function MembershipHero({ title, message }: MembershipHeroProps): ReactElement {
  return (
    <View style={styles.hero}>
      <IconTile name="cafe" size={56} />
      <Text role="heading" variant="title" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 6 },
  title: { marginTop: 6 },
});
