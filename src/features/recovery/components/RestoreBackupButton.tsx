import { MAX_BACKUP_MB } from '@/domain/limits';
import type { ButtonProps } from '@/shared/components/ui/Button';
import { pickFile } from '@/shared/services/pickFile';
import { readRestorable } from '../utils/restorable';
import { RestoreButton } from './RestoreButton';

async function pickBackup() {
  const file = await pickFile(MAX_BACKUP_MB);
  return file ? readRestorable(await file.text()) : undefined;
}

export function RestoreBackupButton(props: { variant?: ButtonProps['variant']; onRestored?: () => void }) {
  return <RestoreButton icon="folder-open-outline" label="Restore a backup" read={pickBackup} {...props} />;
}
