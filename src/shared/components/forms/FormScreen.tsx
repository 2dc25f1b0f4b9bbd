import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmSheet } from '../feedback/ConfirmSheet';
import { useEndsUndoOffer } from '../feedback/toastStore';
import { Screen } from '../layout/Screen';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  subtitle?: string;
  form: { changed: boolean; blocked: boolean; isFinished(): boolean };
  saveLabel?: string;
  /** Stays in view above the buttons. */
  summary?: ReactNode;
  onSave: () => void;
  children: ReactNode;
}

/** A full-screen editor that asks before it lets a draft go, whichever way the user leaves. */
export function FormScreen({ title, subtitle, form, saveLabel = 'Save', summary, onSave, children }: Props) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  useEndsUndoOffer();
  usePreventRemove(form.changed, ({ data }) => {
    if (form.isFinished()) navigation.dispatch(data.action);
    else setExit(data.action);
  });

  const footer = (
    <View className="flex-1 gap-2">
      {summary}
      {form.blocked && (
        <Text variant="caption" tone="red">
          Not everything above is filled in correctly.
        </Text>
      )}
      <View className="flex-row gap-3">
        <Button grow kind="quiet" label="Cancel" onPress={navigation.goBack} />
        <Button grow label={saveLabel} onPress={onSave} />
      </View>
    </View>
  );

  return (
    <Screen title={title} subtitle={subtitle} footer={footer}>
      {children}
      {exit && (
        <ConfirmSheet
          destructive
          title="Discard changes?"
          message="What you entered here has not been saved."
          cancelLabel="Keep editing"
          confirmLabel="Discard"
          onConfirm={() => navigation.dispatch(exit)}
          onClosed={() => setExit(undefined)}
        />
      )}
    </Screen>
  );
}
