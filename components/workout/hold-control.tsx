import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { DARK_PALETTE } from "@/constants/palette";
import {
  CONTROL_SIZES,
  WorkoutControl,
  type WorkoutControlProps,
} from "./workout-control";

const HOLD_DURATION_MS = 1200;
/** A longer press is an abandoned hold, not a tap. */
const MAX_TAP_DURATION_MS = 500;
const RING_WIDTH = 5;
/** Keeps the ring visible around a thumb. */
const RING_GAP = 5;

interface HoldRingProps {
  diameter: number;
  color: string;
  onComplete(): void;
}

/** Fills from the moment that it mounts. */
function HoldRing({ diameter, color, onComplete }: HoldRingProps): ReactNode {
  const [fraction, setFraction] = useState(0);
  const handleComplete = useEffectEvent(onComplete);
  useEffect(() => {
    const startMs = performance.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const elapsedMs = performance.now() - startMs;
      setFraction(Math.min(1, elapsedMs / HOLD_DURATION_MS));
      if (elapsedMs >= HOLD_DURATION_MS) handleComplete();
      else frameId = requestAnimationFrame(drawFrame);
    });
    return () => cancelAnimationFrame(frameId);
  }, []);

  const radius = diameter / 2 + RING_GAP;
  const center = radius + RING_WIDTH;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: "none",
    stroke: color,
    strokeWidth: RING_WIDTH,
  };
  return (
    <View style={styles.ring}>
      <Svg width={2 * center} height={2 * center}>
        <Circle {...circle} opacity={0.25} />
        <Circle
          {...circle}
          strokeLinecap="round"
          strokeDasharray={[fraction * circumference, circumference]}
        />
      </Svg>
    </View>
  );
}

interface HoldControlProps extends Pick<
  WorkoutControlProps,
  "icon" | "caption" | "isDestructive" | "size"
> {
  onHold(): void;
  onTap?(): void;
  /** Called for an activation by assistive technology, which cannot hold. */
  onAssistiveTap(): void;
}

/** A control that acts after it is held. Unlike a long press, the hold tolerates a moving finger. */
export function HoldControl({
  onHold,
  onTap,
  onAssistiveTap,
  caption,
  size = "regular",
  ...props
}: HoldControlProps): ReactNode {
  const { t } = useTranslation();
  const [isHeld, setIsHeld] = useState(false);
  const hasPressedInRef = useRef(false);

  function handlePress(): void {
    if (hasPressedInRef.current) onTap?.();
    else onAssistiveTap();
    hasPressedInRef.current = false;
  }

  return (
    <WorkoutControl
      {...props}
      size={size}
      label={caption}
      caption={isHeld ? t("workout.control.keepHolding") : caption}
      pressRetentionOffset={CONTROL_SIZES.regular}
      onPressIn={() => {
        hasPressedInRef.current = true;
        setIsHeld(true);
      }}
      onPressOut={() => setIsHeld(false)}
      delayLongPress={MAX_TAP_DURATION_MS}
      onLongPress={() => (hasPressedInRef.current = false)}
      onPress={handlePress}
      onAccessibilityTap={onAssistiveTap}
    >
      {isHeld && (
        <HoldRing
          diameter={CONTROL_SIZES[size]}
          color={props.isDestructive ? DARK_PALETTE.error : DARK_PALETTE.accent}
          onComplete={onHold}
        />
      )}
    </WorkoutControl>
  );
}

const styles = StyleSheet.create({
  ring: {
    position: "absolute",
    pointerEvents: "none",
    transform: [{ rotate: "-90deg" }],
  },
});
