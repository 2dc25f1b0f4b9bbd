import { useState } from 'react';
import { Button } from '../ui/Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  /** As in "Delete game". */
  what: string;
  consequence: string;
  onDelete: () => void;
}

export function DeleteButton({ what, consequence, onDelete }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        kind="destructive"
        icon="trash-outline"
        label={`Delete ${what}`}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          title={`Delete this ${what}?`}
          message={consequence}
          confirmLabel="Delete"
          onConfirm={onDelete}
          onClosed={() => setAsking(false)}
        />
      )}
    </>
  );
}
