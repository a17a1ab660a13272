import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { Card } from "@/components/ui/card";
import { Icon, type IconName } from "@/components/ui/icon";
import { Touchable } from "@/components/ui/touchable";
import { SPACING } from "@/constants/layout";

interface AgendaCardProps {
  icon: IconName;
  title: string;
  details: readonly string[];
  /** Shown after the title. */
  status?: ReactNode;
  menu?: ReactNode;
  footer?: ReactNode;
  onPress(): void;
}

export function AgendaCard({
  icon,
  title,
  details,
  status,
  menu,
  footer,
  onPress,
}: AgendaCardProps): ReactNode {
  return (
    <Card isFlush>
      <View style={styles.row}>
        <Touchable onPress={onPress} style={styles.content}>
          <View style={styles.title}>
            <Icon name={icon} size={20} color="accent" />
            <AppText variant="row">{title}</AppText>
            {status}
          </View>
          <AppText variant="hint" color="mutedText" numberOfLines={2}>
            {details.join(" · ")}
          </AppText>
        </Touchable>
        {menu}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  content: { flex: 1, gap: 2, paddingLeft: SPACING.md, paddingVertical: 9 },
  title: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  footer: { padding: SPACING.md, paddingTop: 2 },
});
