import { useState } from 'react';
import { Notice } from '@/shared/components/feedback/Notice';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { openFile, type Opened } from '../services/openFile';

export function ChooseFileCard({ onOpened }: { onOpened: (opened: Opened) => void }) {
  const [{ shareRead, problem }, setAttempt] = useState<{ shareRead?: number; problem?: string }>({});

  async function choose() {
    const result = await openFile((share) => setAttempt({ shareRead: share }));
    setAttempt({ problem: result.problem });
    if (result.opened) onOpened(result.opened);
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle">
        From a file
      </Text>
      <Text tone="muted">A calendar (.ics) or a spreadsheet saved as .csv.</Text>
      <Button icon="document-outline" label="Choose a file" busy={shareRead !== undefined} onPress={choose} />
      {!!shareRead && (
        <Text tone="muted" tabular>
          Reading the file… {Math.round(shareRead * 100)}%
        </Text>
      )}
      {!!problem && <Notice variant="error" message={problem} />}
    </Card>
  );
}
