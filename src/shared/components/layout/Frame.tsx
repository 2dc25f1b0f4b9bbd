import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toasts } from '../feedback/Toasts';

interface Props {
  header?: ReactNode;
  /** Buttons pinned under the thumb, and above the keyboard. */
  footer?: ReactNode;
  testID?: string;
  children: ReactNode;
}

/** What every screen stands in: safe areas, a fixed header and a pinned footer. */
export function Frame({ header, footer, testID, children }: Props) {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View testID={testID} className="flex-1 bg-page" style={{ paddingBottom: bottom }}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} className="flex-1">
        {header}
        <View className="flex-1">{children}</View>
        <Toasts />
        {footer && <View className="flex-row gap-3 border-t border-raised px-4 py-3">{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
