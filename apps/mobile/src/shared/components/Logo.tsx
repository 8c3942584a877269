import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

/** The artwork of assets/logo.svg. Its colours do not follow the theme. */
export function Logo({ size = 72 }: { size?: number }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 88 88" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor="#D9553A" />
          <Stop offset="1" stopColor="#F1A167" />
        </LinearGradient>
      </Defs>
      <Rect width="88" height="88" rx="26" fill={`url(#${gradientId})`} />
      <Path
        d="M61 27A24 24 0 1 0 61 61"
        fill="none"
        stroke="#FFFFFF"
        strokeWidth="8"
        strokeLinecap="round"
      />
      <Circle cx="44" cy="40" r="6.5" fill="#FFFFFF" />
      <Path d="M41.5 43h5l2 11h-9z" fill="#FFFFFF" />
    </Svg>
  );
}
