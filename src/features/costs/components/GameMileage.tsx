import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { SectionHeading } from '@/shared/components/ui/SectionHeading';
import { useRecords } from '@/state/recordsStore';
import { TripRow } from './CostRows';

export function GameMileage({ gameId }: { gameId: string }) {
  const navigation = useNavigation();
  const trips = useRecords(({ mileage }) => mileage).filter((trip) => trip.gameId === gameId);
  return (
    <View className="gap-2">
      <SectionHeading title="Mileage" />
      {trips.map((trip) => (
        <TripRow key={trip.id} trip={trip} onItsGame />
      ))}
      <Button
        variant="secondary"
        icon="car-outline"
        label="Add mileage"
        onPress={() => navigation.navigate('TripEditor', { gameId })}
      />
    </View>
  );
}
