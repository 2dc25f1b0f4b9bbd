import { useSyncExternalStore } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '../../styles/theme';
import { Text } from '../ui/Text';
import { Field, INPUT_TEXT, inputBox, type FieldProps } from './Field';
import { UNCHAINED, type ChainLink } from './inputChain';

// Typing replaces a prefilled amount. react-native-web selects on a timer, which can swallow the first digit.
const SELECT_ON_FOCUS: TextInputProps =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };

const VARIANTS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  sentence: {},
  // iOS lifts a multiline input above the keyboard only if the input does not scroll by itself.
  notes: {
    multiline: true,
    scrollEnabled: false,
    returnKeyType: 'default',
    submitBehavior: 'newline',
    textAlignVertical: 'top',
  },
  number: { inputMode: 'decimal', ...SELECT_ON_FOCUS },
  phone: { inputMode: 'tel' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  search: {
    inputMode: 'search',
    returnKeyType: 'search',
    autoCorrect: false,
    clearButtonMode: 'while-editing',
  },
  code: { autoCapitalize: 'characters', autoCorrect: false },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps<string> {
  variant?: keyof typeof VARIANTS;
  placeholder?: string;
  /** Stands after the box. */
  unit?: string;
  /** The label is only spoken; what stands beside the field explains it. */
  unlabelled?: boolean;
  /** Its place among a form's text fields. */
  link?: ChainLink;
  /** The keyboard's Done key, on a field with none after it. */
  onDone?: () => void;
  onFocus?: () => void;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    value,
    onChange,
    error,
    hint,
    variant = 'name',
    placeholder,
    unit,
    unlabelled,
    link: { attach, watch, isLast, focusNext } = UNCHAINED,
    onDone,
    onFocus,
  } = props;
  const last = useSyncExternalStore(watch, isLast);
  const input = (
    <TextInput
      ref={attach}
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onFocus={onFocus}
      placeholder={placeholder}
      placeholderTextColor={colors.faint}
      keyboardAppearance="dark"
      autoComplete="off"
      returnKeyType={last ? 'done' : 'next'}
      submitBehavior={last ? 'blurAndSubmit' : 'submit'}
      onSubmitEditing={last ? onDone : focusNext}
      className={`${inputBox(error)} ${INPUT_TEXT} ${variant === 'notes' ? 'min-h-24 py-3' : ''}`}
      {...VARIANTS[variant]}
    />
  );
  return (
    <Field label={unlabelled ? undefined : label} error={error} hint={hint}>
      {unit ? (
        <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
          <View className="shrink grow basis-24">{input}</View>
          <Text variant="rowTitle" tone="muted" className="shrink grow">
            {unit}
          </Text>
        </View>
      ) : (
        input
      )}
    </Field>
  );
}
