import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../feedback/EmptyState';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { Frame } from './Frame';
import { Scroll } from './Scroll';

interface Props extends Omit<ComponentProps<typeof Frame>, 'header'> {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

/** Any screen above Home: a frame with a title and the way back. */
export function Screen({ title, subtitle, action, ...frame }: Props) {
  const navigation = useNavigation();
  const header = (
    <View className="flex-row items-center gap-3 border-b border-raised px-4 py-3">
      <IconButton outlined label="Back" icon="arrow-back" onPress={navigation.goBack} />
      <View className="flex-1">
        <Text role="heading" aria-level={1} variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
  return <Frame header={header} {...frame} />;
}

/** For a browser's old address. */
export function GoneScreen({ what }: { what: string }) {
  return (
    <Screen title="Not found">
      <Scroll>
        <EmptyState
          icon="help-outline"
          title={`This ${what} no longer exists`}
          advice="Go back to carry on."
        />
      </Scroll>
    </Screen>
  );
}
