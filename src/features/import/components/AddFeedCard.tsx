import { useState, type ComponentProps } from 'react';
import { Keyboard, Platform } from 'react-native';
import { SportField } from '@/shared/components/forms/SportFields';
import { TextField } from '@/shared/components/forms/TextField';
import { Button } from '@/shared/components/ui/Button';
import { Card } from '@/shared/components/ui/Card';
import { Text } from '@/shared/components/ui/Text';
import { ADDRESS_RULE, isFeedAddress } from '../utils/feedAddress';

export type SportChoice = Omit<ComponentProps<typeof SportField>, 'label'>;

const HINT =
  Platform.OS === 'web'
    ? 'Browsers block most feeds. If yours is unreachable, download it and choose the file.'
    : 'Your assigning site lists it as calendar sync or iCal.';

interface Props {
  sport: SportChoice;
  busy: boolean;
  /** The last address that could not be added, and why. */
  failure?: { url: string; problem: string };
  onAdd: (url: string) => void;
}

export function AddFeedCard({ sport, busy, failure, onAdd }: Props) {
  const [text, setText] = useState('');
  const [refused, setRefused] = useState(false);
  const url = text.trim();
  const valid = isFeedAddress(url);

  const failed = failure?.url === url && !busy ? `Not added: ${failure.problem}` : undefined;

  function add() {
    setRefused(!valid);
    if (!valid) return;
    Keyboard.dismiss();
    onAdd(url);
  }

  return (
    <Card>
      <Text role="heading" aria-level={2} variant="cardTitle">
        From a calendar feed
      </Text>
      <TextField
        variant="url"
        label="Feed URL"
        placeholder="https:// or webcal://"
        hint={HINT}
        error={refused && !valid ? ADDRESS_RULE : failed}
        value={text}
        onChange={setText}
      />
      <SportField label="Sport" {...sport} />
      <Button variant="secondary" icon="add" label="Add feed" busy={busy} onPress={add} />
    </Card>
  );
}
