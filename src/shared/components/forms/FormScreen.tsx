import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useEndsUndoOffer } from '../feedback/toastStore';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { Rejections } from './ErrorFinder';
import { useDiscardQuestion } from './useDiscardQuestion';

interface Props {
  title: string;
  subtitle?: string;
  form: { changed: boolean; blocked: boolean; rejections: number; isFinished(): boolean };
  saveLabel?: string;
  /** Stays in view above the buttons. */
  summary?: ReactNode;
  onSave: () => void;
  children: ReactNode;
}

/** A full-screen editor that asks before it lets a draft go, whichever way the user leaves. */
export function FormScreen({ title, subtitle, form, saveLabel = 'Save', summary, onSave, children }: Props) {
  const navigation = useNavigation();
  useEndsUndoOffer();
  const discardQuestion = useDiscardQuestion(form.changed, form.isFinished);

  const footer = (
    <View className="flex-1 gap-2">
      {summary}
      {form.blocked && (
        <Text variant="caption" tone="red">
          Not everything above is filled in correctly.
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button grow variant="secondary" label="Cancel" onPress={navigation.goBack} />
        <Button grow label={saveLabel} onPress={onSave} />
      </View>
    </View>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      <Rejections value={form.rejections}>{children}</Rejections>
      {discardQuestion}
    </Screen>
  );
}
