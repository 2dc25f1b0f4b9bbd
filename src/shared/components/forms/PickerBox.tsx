import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { Field, inputBox, type FieldProps } from './Field';

interface Props extends Omit<FieldProps<unknown>, 'value' | 'onChange'> {
  shown: string;
  onPress: () => void;
}

/** A field that shows its value and opens a picker. */
export function PickerBox({ shown, onPress, ...field }: Props) {
  return (
    <Field {...field}>
      <Tappable
        role="button"
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        className={`${inputBox(field.error)} flex-row items-center gap-2 py-2 active:opacity-80`}
      >
        <Text variant="rowTitle" className="flex-1">
          {shown}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Tappable>
    </Field>
  );
}
