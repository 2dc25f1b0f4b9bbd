import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/shared/components/ui/Icon';
import { Tappable } from '@/shared/components/ui/Tappable';
import { Text } from '@/shared/components/ui/Text';

const PAIRS = [
  [
    { route: 'Costs', title: 'Mileage & Expenses', icon: 'car-outline' },
    { route: 'Performance', title: 'Performance', icon: 'analytics-outline' },
  ],
  [
    { route: 'Crew', title: 'Crew', icon: 'people-outline' },
    { route: 'Import', title: 'Import', icon: 'download-outline' },
  ],
] as const;

const PAIR_WIDTH = 170;

/** Four across, or two by two where the screen is narrow or the text large. */
export function Destinations() {
  const navigation = useNavigation();
  const flexBasis = PAIR_WIDTH * useWindowDimensions().fontScale;
  return (
    <View className="flex-row flex-wrap gap-2">
      {PAIRS.map((pair) => (
        <View key={pair[0].route} className="shrink grow flex-row gap-2 web:min-w-min" style={{ flexBasis }}>
          {pair.map(({ route, title, icon }) => (
            <Tappable
              key={route}
              role="button"
              onPress={() => navigation.navigate(route)}
              className="flex-1 items-center gap-0.5 rounded-2xl border border-raised bg-card px-0.5 py-2 active:bg-raised web:min-w-min"
            >
              <Icon name={icon} size={20} tone="lime" />
              <Text variant="caption" className="my-auto text-center">
                {title}
              </Text>
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}
