import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { byName, crewNames } from '@/domain/crew';
import { Field, type FieldProps } from '@/shared/components/forms/Field';
import { OptionSheet } from '@/shared/components/forms/OptionSheet';
import { PickerBox } from '@/shared/components/forms/PickerBox';
import { Button } from '@/shared/components/ui/Button';
import { toggled } from '@/shared/utils/toggled';
import { useRecords } from '@/state/recordsStore';

export function CrewField({ value, onChange }: Pick<FieldProps<string[]>, 'value' | 'onChange'>) {
  const navigation = useNavigation();
  const members = useRecords(({ crew }) => crew);
  const [open, setOpen] = useState(false);

  if (members.length === 0) {
    return (
      <Field label="Crew">
        <Button
          kind="quiet"
          icon="person-add-outline"
          label="Add crew member"
          onPress={() => navigation.navigate('CrewEditor')}
        />
      </Field>
    );
  }
  return (
    <>
      <PickerBox
        label="Crew"
        shown={crewNames(members, value) || 'Nobody chosen'}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionSheet
          several
          title="Crew"
          options={byName(members)}
          keyOf={({ id }) => id}
          nameOf={({ name }) => name}
          isChosen={({ id }) => value.includes(id)}
          onPick={({ id }) => onChange(toggled(value, id))}
          onClosed={() => setOpen(false)}
        />
      )}
    </>
  );
}
