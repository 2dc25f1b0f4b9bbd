import { useWindowDimensions } from 'react-native';
import { sumOf } from '@/domain/sums';
import type { Tone } from '../../styles/theme';
import { Text } from './Text';

/** In Inter Bold, per point of size, with a little to spare. */
function widthOf(character: string): number {
  if (/[\s.,'’]/.test(character)) return 0.3;
  return /[\d$a-z]/.test(character) ? 0.66 : 0.85;
}

interface Props {
  text: string;
  size: number;
  /** The width it must fit. */
  room: number;
  tone?: Tone;
  testID?: string;
}

/**
 * A large figure that shrinks to fit, and wraps rather than lose a digit if a browser enlarges it anyway.
 * The size is a sum, since web lacks adjustsFontSizeToFit and on iOS it can shrink text to 4 points.
 */
export function FittedFigure({ text, size, room, tone, testID }: Props) {
  const wanted = size * useWindowDimensions().fontScale;
  const fontSize = Math.floor(Math.min(wanted, room / sumOf([...text], widthOf)));
  return (
    <Text
      variant="figure"
      tone={tone}
      testID={testID}
      allowFontScaling={false}
      tabular
      className="max-w-full tracking-[-0.5px]"
      style={{ fontSize, lineHeight: Math.round(Math.max(size, fontSize) * 1.2) }}
    >
      {text}
    </Text>
  );
}
