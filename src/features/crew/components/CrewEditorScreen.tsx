import { useState } from 'react';
import * as v from 'valibot';
import { byId } from '@/domain/changes/lists';
import { lineInput, notesInput, sportsInput } from '@/domain/inputs';
import { WhenLoaded } from '@/shared/components/feedback/WhenLoaded';
import { FormScreen } from '@/shared/components/forms/FormScreen';
import { SportsField } from '@/shared/components/forms/SportFields';
import { TextField } from '@/shared/components/forms/TextField';
import { useFinishAndLeave } from '@/shared/components/forms/useFinishAndLeave';
import { useForm } from '@/shared/components/forms/useForm';
import { Scroll } from '@/shared/components/layout/Scroll';
import { device } from '@/shared/config/device';
import type { ScreenProps } from '@/shared/config/routes';
import { newId } from '@/shared/services/ids';
import { saveEntry } from '@/state/actions/entries';
import { currentRecords } from '@/state/recordsStore';
import { phoneLibrary } from '../services/phoneLibrary';
import type * as PhoneNumbers from '../services/phoneNumbers';

const schema = v.object({
  name: v.pipe(lineInput, v.nonEmpty('Enter a name.')),
  phoneText: lineInput,
  level: lineInput,
  sports: sportsInput,
  notes: notesInput,
});

function CrewForm({ memberId, readPhone }: { memberId?: string; readPhone: typeof PhoneNumbers.readPhone }) {
  const [saved] = useState(() => byId(currentRecords().crew, memberId));
  const { name = '', phoneText = '', level = '', sports = [], notes = '' } = saved ?? {};
  const form = useForm({ name, phoneText, level, sports, notes }, schema);
  const leaveAfter = useFinishAndLeave(form);
  const typed = form.values.phoneText.trim();
  // An untouched number is not read again, since the phone may be in another region by now.
  const phone =
    saved?.phoneE164 && typed === phoneText
      ? { phoneText, phoneE164: saved.phoneE164 }
      : readPhone(typed, device.region);

  function save() {
    const entered = form.validate();
    if (entered) leaveAfter(() => saveEntry('crew', { id: saved?.id ?? newId(), ...entered, ...phone }));
  }

  return (
    <FormScreen title={saved ? 'Edit crew member' : 'New crew member'} form={form} onSave={save}>
      <Scroll>
        <TextField label="Name" {...form.textField('name')} />
        <TextField
          variant="phone"
          label="Phone"
          hint={
            typed &&
            (phone.phoneE164
              ? `Saved as ${phone.phoneText}`
              : 'Not a valid number yet. It can be saved as entered.')
          }
          {...form.textField('phoneText')}
        />
        <TextField label="Certification level" {...form.textField('level')} />
        <SportsField label="Sports" {...form.field('sports')} />
        <TextField variant="notes" label="Notes" {...form.textField('notes')} />
      </Scroll>
    </FormScreen>
  );
}

export function CrewEditorScreen({ route }: ScreenProps<'CrewEditor'>) {
  return (
    <WhenLoaded part={phoneLibrary}>
      {({ readPhone }) => <CrewForm memberId={route.params?.memberId} readPhone={readPhone} />}
    </WhenLoaded>
  );
}
