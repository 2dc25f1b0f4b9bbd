import { useState, type ComponentProps } from 'react';
import { Button } from '../ui/Button';
import { ConfirmSheet } from './ConfirmSheet';

interface Props extends Pick<ComponentProps<typeof ConfirmSheet>, 'alternatives'> {
  /** As in "Delete game". */
  what: string;
  consequence: string;
  onDelete: () => void;
}

export function DeleteButton({ what, consequence, alternatives, onDelete }: Props) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="destructive"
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
          alternatives={alternatives}
          onConfirm={onDelete}
          onClosed={() => setAsking(false)}
        />
      )}
    </>
  );
}
