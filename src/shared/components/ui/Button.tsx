import { ActivityIndicator } from 'react-native';
import { colors } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

const VARIANTS = {
  primary: { surface: 'bg-lime', tone: 'page' },
  secondary: { surface: 'bg-raised', tone: 'white' },
  link: { surface: '', tone: 'lime' },
  destructive: { surface: 'bg-alarm/10', tone: 'red' },
  danger: { surface: 'bg-alarm', tone: 'page' },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  disabled?: boolean;
  busy?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  grow,
  testID,
}: ButtonProps) {
  const { surface, tone } = VARIANTS[variant];
  return (
    <Tappable
      role="button"
      testID={testID}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-xl py-1 ${surface} ${
        grow ? 'flex-1 px-2' : variant === 'link' ? 'px-2' : 'px-4'
      } ${disabled ? 'opacity-50' : 'active:opacity-80'}`}
    >
      {busy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
