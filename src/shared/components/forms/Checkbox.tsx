import { Platform, View } from 'react-native';
import { Captions, type Lines } from '../ui/Captions';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import type { FieldProps } from './Field';

interface Props extends Pick<FieldProps<boolean>, 'label' | 'value' | 'onChange'> {
  details?: Lines;
  disabled?: boolean;
}

/** The props that make a Tappable a checkbox. */
export function checkboxRole(checked: boolean, toggle: () => void, disabled?: boolean) {
  // react-native-web presses only buttons with the space bar.
  const toggleOnSpace = (event: Pick<KeyboardEvent, 'key' | 'preventDefault'>) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    toggle();
  };
  return {
    role: 'checkbox' as const,
    'aria-checked': checked,
    disabled,
    onPress: toggle,
    ...(Platform.OS === 'web' ? { onKeyDown: toggleOnSpace } : null),
  };
}

export function Checkbox({ label, value, onChange, details = [], disabled }: Props) {
  return (
    <Tappable
      toggles
      {...checkboxRole(value, () => onChange(!value), disabled)}
      aria-label={label}
      accessibilityHint={details.filter(Boolean).join('. ')}
      className="min-h-11 flex-row items-center gap-3 active:opacity-80"
    >
      <Icon
        name={value ? 'checkbox' : disabled ? 'ban-outline' : 'square-outline'}
        size={24}
        tone={value ? 'lime' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="rowTitle">{label}</Text>
        <Captions lines={details} />
      </View>
    </Tappable>
  );
}
