import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Row } from '@/shared/components/ui/Row';

const DESTINATIONS = [
  { route: 'Costs', title: 'Mileage & Expenses', icon: 'car-outline' },
  { route: 'Performance', title: 'Performance', icon: 'analytics-outline' },
  { route: 'Crew', title: 'Crew', icon: 'people-outline' },
  { route: 'Import', title: 'Import', icon: 'download-outline' },
  { route: 'Settings', title: 'Settings', icon: 'settings-outline' },
] as const;

export function Destinations() {
  const navigation = useNavigation();
  return (
    <View className="gap-2">
      {DESTINATIONS.map(({ route, title, icon }) => (
        <Row key={route} title={title} icon={icon} onPress={() => navigation.navigate(route)} />
      ))}
    </View>
  );
}
