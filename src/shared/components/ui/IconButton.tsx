import { Pressable } from 'react-native';
import { Icon, type IconName } from './Icon';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  outlined?: boolean;
}

export function IconButton({ label, icon, onPress, disabled, outlined }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${
        outlined ? 'border border-raised bg-card' : ''
      } ${disabled ? 'opacity-25' : 'active:opacity-80'}`}
    >
      <Icon name={icon} size={20} tone="white" />
    </Pressable>
  );
}
