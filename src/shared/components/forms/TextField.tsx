import { Platform, TextInput, type TextInputProps } from 'react-native';
import { colors } from '../../styles/theme';
import { Field, INPUT_TEXT, inputBox, type FieldProps } from './Field';

// Typing replaces a prefilled amount. react-native-web selects on a timer, which can swallow the first digit.
const SELECT_ON_FOCUS: TextInputProps =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };

const KINDS = {
  name: { autoCapitalize: 'words', autoCorrect: false },
  sentence: {},
  notes: { multiline: true, returnKeyType: 'default', submitBehavior: 'newline', textAlignVertical: 'top' },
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
  kind?: keyof typeof KINDS;
  placeholder?: string;
  /** The label is only spoken; what stands beside the field explains it. */
  unlabelled?: boolean;
  inputRef?: (input: TextInput | null) => void;
  onNext?: () => void;
}

export function TextField(props: TextFieldProps) {
  const {
    label,
    value,
    onChange,
    error,
    hint,
    kind = 'name',
    placeholder,
    unlabelled,
    inputRef,
    onNext,
  } = props;
  return (
    <Field label={unlabelled ? undefined : label} error={error} hint={hint}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={colors.faint}
        keyboardAppearance="dark"
        autoComplete="off"
        returnKeyType={onNext ? 'next' : 'done'}
        submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={onNext}
        className={`${inputBox(error)} ${INPUT_TEXT} ${kind === 'notes' ? 'min-h-24 py-3' : ''}`}
        {...KINDS[kind]}
      />
    </Field>
  );
}
