import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { byName, crewNames } from '@/domain/crew';
import { dismissToast } from '@/shared/components/feedback/toastStore';
import { Field, type FieldProps } from '@/shared/components/forms/Field';
import { OptionSheet } from '@/shared/components/forms/OptionSheet';
import { PickerBox } from '@/shared/components/forms/PickerBox';
import { useAfterReturning } from '@/shared/components/forms/useAfterReturning';
import { Button } from '@/shared/components/ui/Button';
import { toggled } from '@/shared/utils/toggled';
import { currentRecords, useRecords } from '@/state/recordsStore';

export function CrewField({ value, onChange }: Pick<FieldProps<string[]>, 'value' | 'onChange'>) {
  const navigation = useNavigation();
  const afterReturning = useAfterReturning();
  const members = useRecords(({ crew }) => crew);
  const [open, setOpen] = useState(false);

  function addMember() {
    const known = new Set(members.map(({ id }) => id));
    afterReturning(() => {
      // Undo would delete the new member from under this draft.
      dismissToast('offer');
      const added = currentRecords().crew.filter(({ id }) => !known.has(id));
      onChange([...value, ...added.map(({ id }) => id)]);
    });
    navigation.navigate('CrewEditor');
  }

  const addButton = (
    <Button variant="secondary" icon="person-add-outline" label="Add crew member" onPress={addMember} />
  );

  if (members.length === 0) return <Field label="Crew">{addButton}</Field>;
  return (
    <View className="gap-2">
      <PickerBox
        label="Crew"
        shown={crewNames(members, value) || 'Nobody chosen'}
        onPress={() => setOpen(true)}
      />
      {addButton}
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
    </View>
  );
}
