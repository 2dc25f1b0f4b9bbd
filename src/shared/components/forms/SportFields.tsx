import { useState } from 'react';
import { SPORT_CODES, type SportCode } from '@/domain/records';
import { toggled } from '../../utils/toggled';
import { SportChip } from '../game/SportChip';
import { ChipRow } from '../ui/Chip';
import { Field, type FieldProps } from './Field';

/** One sport. The opening choice and the favourites lead the row, so they need no scrolling. */
export function SportField({
  value,
  onChange,
  favourites,
  ...field
}: FieldProps<SportCode> & { favourites: SportCode[] }) {
  const [order] = useState(() => [...new Set([value, ...favourites, ...SPORT_CODES])]);
  return (
    <Field {...field}>
      <ChipRow scrolls>
        {order.map((sport) => (
          <SportChip key={sport} sport={sport} chosen={sport === value} onPress={() => onChange(sport)} />
        ))}
      </ChipRow>
    </Field>
  );
}

export function SportsField({ value, onChange, ...field }: FieldProps<SportCode[]>) {
  return (
    <Field {...field}>
      <ChipRow>
        {SPORT_CODES.map((sport) => (
          <SportChip
            key={sport}
            sport={sport}
            chosen={value.includes(sport)}
            onPress={() => onChange(toggled(value, sport))}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
