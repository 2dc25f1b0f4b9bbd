import Svg, { Path } from 'react-native-svg';
import { PEN } from '../../styles/drawings';

export interface OutlineProps {
  /** SVG path data on a 24 by 24 grid. */
  path: string;
  size: number;
  color: string;
}

export function Outline({ path, size, color }: OutlineProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path d={path} stroke={color} {...PEN} />
    </Svg>
  );
}
