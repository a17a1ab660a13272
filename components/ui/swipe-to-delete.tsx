import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { RADIUS, SPACING } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { Icon } from "./icon";

const ACTION_WIDTH = 96;

/** Calls `onDelete` when a card is swiped to the left. The card also needs a visible way to delete. */
export function SwipeToDelete({
  onDelete,
  children,
}: {
  onDelete(): void;
  children: ReactNode;
}): ReactNode {
  const palette = usePalette();
  return (
    <ReanimatedSwipeable
      rightThreshold={ACTION_WIDTH}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View style={[styles.action, { backgroundColor: palette.error }]}>
          <Icon name="trash-can-outline" size={26} color="onError" />
        </View>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  action: {
    width: ACTION_WIDTH,
    marginLeft: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.card,
  },
});
