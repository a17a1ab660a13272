import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/app-text";
import { SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import type { Contact } from "@/lib/platform/contacts";
import { Avatar } from "./avatar";

interface PersonRowProps extends Contact {
  status?: string;
  isActive?: boolean;
  /** The row's control. */
  children: ReactNode;
}

/** A row of a `ListSection`. The address is never truncated, since it alone identifies the person. */
export function PersonRow({
  name,
  email,
  status,
  isActive,
  children,
}: PersonRowProps): ReactNode {
  return (
    <View style={[styles.row, { borderTopColor: usePalette().divider }]}>
      <Avatar name={name || email} isActive={isActive} />
      <View style={styles.text}>
        <AppText variant="row" numberOfLines={2}>
          {name || email.split("@")[0]}
        </AppText>
        <AppText variant="hint" color="mutedText">
          {email}
        </AppText>
        {status !== undefined && (
          <AppText
            variant={isActive ? "label" : "hint"}
            color={isActive ? "accent" : "mutedText"}
          >
            {status}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: 65,
    padding: 10,
    paddingLeft: 14,
    borderTopWidth: 1,
  },
  text: { flex: 1, gap: 1 },
});
