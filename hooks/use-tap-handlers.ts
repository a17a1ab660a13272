import { useRef } from "react";
import type { PressableProps } from "react-native";

const MAX_TAP_TRAVEL = 12;

/**
 * Returns press handlers that ignore a horizontal drag. A swiped card moves with the mouse,
 * so a browser reports the release as a click on it.
 */
export function useTapHandlers(
  onTap: () => void,
): Pick<PressableProps, "onPressIn" | "onPress"> {
  const startXRef = useRef(NaN);
  return {
    onPressIn({ nativeEvent }) {
      startXRef.current = nativeEvent.pageX;
    },
    onPress({ nativeEvent }) {
      // A key or a screen reader gives no coordinates, which makes this comparison false.
      const isDrag =
        Math.abs(nativeEvent?.pageX - startXRef.current) > MAX_TAP_TRAVEL;
      startXRef.current = NaN;
      if (!isDrag) onTap();
    },
  };
}
