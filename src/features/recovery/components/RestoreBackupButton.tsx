import { useState } from 'react';
import { readBackup, type Backup } from '@/domain/backup';
import { MAX_BACKUP_MB } from '@/domain/limits';
import { reasonFor } from '@/domain/refusal';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button, type ButtonProps } from '@/shared/components/ui/Button';
import { pickFile } from '@/shared/services/pickFile';
import { RestoreSheet } from './RestoreSheet';

async function pickBackup(): Promise<{ backup?: Backup; problem?: string }> {
  try {
    const file = await pickFile(MAX_BACKUP_MB);
    return file ? { backup: readBackup(await file.text()) } : {};
  } catch (error) {
    return { problem: `${reasonFor(error, 'This file could not be read.')} Nothing was changed.` };
  }
}

export function RestoreBackupButton({
  kind = 'quiet',
  onRestored,
}: {
  kind?: ButtonProps['kind'];
  onRestored?: () => void;
}) {
  const [{ backup, problem }, setPicked] = useState<Awaited<ReturnType<typeof pickBackup>>>({});
  return (
    <>
      <Button
        kind={kind}
        icon="folder-open-outline"
        label="Restore a backup"
        onPress={() => pickBackup().then(setPicked)}
      />
      {!!problem && <Notice kind="error" message={problem} />}
      {backup && <RestoreSheet backup={backup} onRestored={onRestored} onClosed={() => setPicked({})} />}
    </>
  );
}
