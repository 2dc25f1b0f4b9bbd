import { useState } from 'react';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { openFile, type Opened } from '../services/openFile';

export function ChooseFileCard({ onOpened }: { onOpened: (opened: Opened) => void }) {
  const [{ reading, problem }, setAttempt] = useState<{ reading?: boolean; problem?: string }>({});

  async function choose() {
    const result = await openFile(() => setAttempt({ reading: true }));
    setAttempt({ problem: result.problem });
    if (result.opened) onOpened(result.opened);
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle">
        From a file
      </Text>
      <Text tone="muted">A calendar (.ics) or a spreadsheet saved as .csv.</Text>
      <Button icon="document-outline" label="Choose a file" busy={reading} onPress={choose} />
      {!!problem && <Notice kind="error" message={problem} />}
    </Card>
  );
}
