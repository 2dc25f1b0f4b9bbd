import { useState } from 'react';
import { reasonFor } from '@/domain/refusal';
import { ConfirmSheet } from '@/shared/components/feedback/ConfirmSheet';
import { Notice } from '@/shared/components/feedback/Notice';
import { TextField } from '@/shared/components/forms/TextField';
import { Button } from '@/shared/components/ui/Button';
import { deleteAllData } from '@/state/actions/wholeLedger';

export function EraseButton({ label }: { label: string }) {
  const [typed, setTyped] = useState<string>();
  const [problem, setProblem] = useState<string>();

  function erase() {
    setProblem(undefined);
    deleteAllData().catch((error: unknown) => setProblem(reasonFor(error, 'Nothing was deleted.')));
  }

  return (
    <>
      {!!problem && <Notice variant="error" message={problem} />}
      <Button variant="destructive" icon="trash-outline" label={label} onPress={() => setTyped('')} />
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
          <TextField variant="code" label="Type DELETE to confirm" value={typed} onChange={setTyped} />
        </ConfirmSheet>
      )}
    </>
  );
}
