import Ionicons from '@expo/vector-icons/Ionicons';
import { colors, type Tone } from '../../styles/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the control around it carries the name. */
export function Icon({ name, size = 18, tone = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
