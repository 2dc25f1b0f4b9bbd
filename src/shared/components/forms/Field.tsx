import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Text } from '../ui/Text';
import { useErrorSpot } from './ErrorFinder';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
  hint?: string;
}

interface Props extends Pick<FieldProps<unknown>, 'error' | 'hint'> {
  label?: string;
  children: ReactNode;
}

/** The label, error and hint around any input. */
export function Field({ label, error, hint, children }: Props) {
  useAnnouncement(error);
  const spot = useErrorSpot(error !== undefined);
  const note = error ?? hint;
  return (
    <View ref={spot} className="gap-1.5">
      {!!label && <Text variant="label">{label}</Text>}
      {children}
      {!!note && (
        <Text key={error} role={error ? 'alert' : undefined} variant="caption" tone={error ? 'red' : 'faint'}>
          {note}
        </Text>
      )}
    </View>
  );
}

/** Side by side, or stacked where the screen is too narrow or the text too large. */
export function FieldPair({ children }: { children: [ReactNode, ReactNode] }) {
  const flexBasis = 144 * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-4">
      {children.map((field, index) => (
        <View key={index} className="shrink grow web:min-w-min" style={{ flexBasis }}>
          {field}
        </View>
      ))}
    </View>
  );
}

export const INPUT_TEXT = 'font-w400 text-input text-white';

export const inputBox = (error: string | undefined) =>
  `min-h-12 w-full rounded-xl border bg-raised px-3 focus:border-lime ${error ? 'border-red' : 'border-edge'}`;
