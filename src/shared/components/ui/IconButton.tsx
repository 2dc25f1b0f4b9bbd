import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  label: string;
  icon: IconName;
  onPress: () => void;
  disabled?: boolean;
  outlined?: boolean;
  repeats?: boolean;
}

export function IconButton({ label, icon, onPress, disabled, outlined, repeats }: Props) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      disabled={disabled}
      repeats={repeats}
      onPress={onPress}
      className={`h-11 w-11 items-center justify-center rounded-full ${
        outlined ? 'border border-raised bg-card' : ''
      } ${disabled ? 'opacity-25' : 'active:opacity-80'}`}
    >
      <Icon name={icon} size={20} tone="white" />
    </Tappable>
  );
}
