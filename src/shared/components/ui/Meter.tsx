import { View } from 'react-native';

/** Decorative: the figure it shows always stands beside it in words. */
export function Meter({ share }: { share: number }) {
  return (
    <View className="h-1 overflow-hidden rounded-full bg-raised">
      <View className="h-1 rounded-full bg-lime" style={{ width: `${Math.min(1, share) * 100}%` }} />
    </View>
  );
}
