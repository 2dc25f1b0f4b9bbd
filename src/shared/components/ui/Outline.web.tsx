import type { OutlineProps } from './Outline';

// The browser's own SVG keeps react-native-svg out of the launch script.
export function Outline({ path, size, color }: OutlineProps) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
