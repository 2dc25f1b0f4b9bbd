import { useState } from 'react';
import { reasonFor } from '@/domain/refusal';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button, type ButtonProps } from '@/shared/components/ui/Button';
import type { Restorable } from '../utils/restorable';
import { RestoreSheet } from './RestoreSheet';

interface Props extends Pick<ButtonProps, 'variant' | 'icon' | 'label'> {
  /** Gives nothing when the user backs out. */
  read: () => Promise<Restorable | undefined>;
  onRestored?: () => void;
}

/** Reads records from somewhere, shows what they hold, and restores them on a yes. */
export function RestoreButton({ read, onRestored, variant = 'secondary', ...button }: Props) {
  const [{ restorable, problem }, setResult] = useState<{ restorable?: Restorable; problem?: string }>({});

  const open = () =>
    read().then(
      (found) => setResult({ restorable: found }),
      (error: unknown) =>
        setResult({ problem: `${reasonFor(error, 'This file could not be read.')} Nothing was changed.` }),
    );

  return (
    <>
      <Button variant={variant} {...button} onPress={open} />
      {!!problem && <Notice variant="error" message={problem} />}
      {restorable && (
        <RestoreSheet restorable={restorable} onRestored={onRestored} onClosed={() => setResult({})} />
      )}
    </>
  );
}
