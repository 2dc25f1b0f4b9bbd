import { PEN } from '../../styles/drawings';
import type { OutlineProps } from './Outline';

// The browser's own SVG keeps react-native-svg out of the launch script.
export function Outline({ path, size, color }: OutlineProps) {
  return (
    <svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <path d={path} stroke={color} {...PEN} />
    </svg>
  );
}
