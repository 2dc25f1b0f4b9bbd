import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../styles/theme';
import { tryLoading, useOnDemand, type OnDemand } from '../../utils/onDemand';
import { Button } from '../ui/Button';
import { EmptyState } from './EmptyState';

interface Props<Module> {
  part: OnDemand<Module>;
  children: (module: Module) => ReactNode;
}

export function WhenLoaded<Module>({ part, children }: Props<Module>) {
  const { module, failed } = useOnDemand(part);
  if (module) return children(module);
  return (
    <View className="grow justify-center p-4">
      {failed ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="This part did not load"
          advice="Check your connection."
        >
          <Button label="Try again" onPress={() => tryLoading(part)} />
        </EmptyState>
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.lime} />
      )}
    </View>
  );
}
