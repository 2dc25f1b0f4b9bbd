import { Icon } from './Icon';
import { Tappable } from './Tappable';

export function FloatingAdd({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 h-[58px] w-[58px] items-center justify-center rounded-full bg-lime active:opacity-80"
    >
      <Icon name="add" size={28} tone="page" />
    </Tappable>
  );
}
