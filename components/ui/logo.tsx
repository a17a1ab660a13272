import type { ReactNode } from "react";
import Svg, { Circle, Path, Rect } from "react-native-svg";
import { LOGO } from "@/constants/logo";

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={LOGO.backgroundColor} />
      {LOGO.strokes.map((stroke) => (
        <Path
          key={stroke.d}
          {...stroke}
          fill="none"
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      <Circle {...LOGO.dot} />
    </Svg>
  );
}
