import { useState } from 'react';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { showToast } from '@/shared/components/feedback/toastStore';
import { TextField } from '@/shared/components/forms/TextField';
import { Button } from '@/shared/components/ui/Button';
import { deleteAllData } from '@/state/actions/wholeLedger';

function erase() {
  try {
    deleteAllData();
  } catch {
    showToast('The app’s files could not be removed, so your records were kept. Try again.');
  }
}

export function EraseButton({ label }: { label: string }) {
  const [typed, setTyped] = useState<string>();
  return (
    <>
      <Button kind="destructive" icon="trash-outline" label={label} onPress={() => setTyped('')} />
      {typed !== undefined && (
        <ConfirmSheet
          destructive
          title="Delete all data?"
          message="Every record, setting and safety copy on this device is deleted for good. This does not cancel your subscription."
          confirmLabel="Delete everything"
          disabled={typed.trim() !== 'DELETE'}
          onConfirm={erase}
          onClosed={() => setTyped(undefined)}
        >
          <TextField kind="code" label="Type DELETE to confirm" value={typed} onChange={setTyped} />
        </ConfirmSheet>
      )}
    </>
  );
}
