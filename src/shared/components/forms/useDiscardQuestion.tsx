import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { ConfirmSheet } from '../feedback/ConfirmSheet';

/** Asks before a screen lets a draft go, whichever way the user leaves. Render what it returns. */
export function useDiscardQuestion(holdsDraft: boolean, isSaved?: () => boolean) {
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(holdsDraft, ({ data }) => {
    if (isSaved?.()) navigation.dispatch(data.action);
    else setExit(data.action);
  });

  return (
    exit && (
      <ConfirmSheet
        destructive
        title="Discard changes?"
        message="What you entered here has not been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        onConfirm={() => navigation.dispatch(exit)}
        onClosed={() => setExit(undefined)}
      />
    )
  );
}
