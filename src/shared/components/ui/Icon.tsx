import font from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';
import createIconSet from '@expo/vector-icons/createIconSet';
import icons from '../../styles/icons.json';
import { colors, type Tone } from '../../styles/theme';

// Only the Ionicons in use are named, since the whole list is 8 KB of the launch script.
const Ionicons = createIconSet(icons, 'ionicons', font);

export const ICON_FONT = Ionicons.font;

export type IconName = keyof typeof icons;

interface Props {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Always decorative: the control around it carries the name. */
export function Icon({ name, size = 18, tone = 'muted' }: Props) {
  return <Ionicons name={name} size={size} color={colors[tone]} aria-hidden />;
}
