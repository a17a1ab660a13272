import type { ReactNode } from "react";
import { useServices } from "@/hooks/use-runtime";
import { Touchable, type TouchableProps } from "./touchable";

interface RadioProps extends Omit<TouchableProps, "onPress"> {
  isSelected: boolean;
  onSelect(): void;
}

/** An unstyled member of a radio group, with the selection haptic. */
export function Radio({
  isSelected,
  onSelect,
  ...props
}: RadioProps): ReactNode {
  const { playHaptic } = useServices();
  const handlePress = (): void => {
    playHaptic?.("light");
    onSelect();
  };
  return (
    <Touchable
      {...props}
      role="radio"
      aria-checked={isSelected}
      onPress={handlePress}
    />
  );
}
