import { useState } from 'react';
import { View } from 'react-native';
import { TextField, type TextFieldProps } from '@/shared/components/forms/TextField';
import { Chip, ChipRow } from '@/shared/components/ui/Chip';
import { currentRecords } from '@/state/recordsStore';
import { earlierEntries, suggestionsFor } from '../utils/suggestions';

interface Props extends TextFieldProps {
  suggests: 'payer' | 'location';
  firstSuggestion?: string;
}

/** A text field with earlier entries one tap away, so most games need no keyboard for it. */
export function SuggestingField({ suggests, firstSuggestion, ...field }: Props) {
  const [entries] = useState(() => earlierEntries(currentRecords().games, suggests, firstSuggestion));
  const suggestions = suggestionsFor(entries, field.value);
  return (
    <View className="gap-2">
      <TextField {...field} />
      {suggestions.length > 0 && (
        <ChipRow scrolls>
          {suggestions.map((entry) => (
            <Chip
              key={entry}
              label={entry}
              chosen={entry === field.value}
              onPress={() => field.onChange(entry === field.value ? '' : entry)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}
