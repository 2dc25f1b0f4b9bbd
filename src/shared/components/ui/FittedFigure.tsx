import type { Tone } from '../../styles/theme';
import { Text } from './Text';

// The mean width of an amount's characters in Inter Bold, per point of size, with a little to spare.
const CHARACTER_WIDTH = 0.63;

interface Props {
  text: string;
  size: number;
  /** The width it must fit. */
  room: number;
  tone?: Tone;
  testID?: string;
}

/** A large figure that shrinks rather than lose a digit. Web has no adjustsFontSizeToFit, hence the sum. */
export function FittedFigure({ text, size, room, tone, testID }: Props) {
  const fontSize = Math.min(size, Math.floor(room / (text.length * CHARACTER_WIDTH)));
  return (
    <Text
      variant="figure"
      tone={tone}
      testID={testID}
      numberOfLines={1}
      adjustsFontSizeToFit
      tabular
      className="tracking-[-0.5px]"
      style={{ fontSize, lineHeight: Math.round(size * 1.2) }}
    >
      {text}
    </Text>
  );
}
