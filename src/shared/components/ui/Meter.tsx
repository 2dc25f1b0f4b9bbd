import { Animated, View } from 'react-native';
import { useGlide } from '../../hooks/useGlide';

const DURATION = 900;
const DELAY = 200;

/** Decorative: the figure it shows always stands beside it in words. */
export function Meter({ share }: { share: number }) {
  // Scaled, since a phone cannot animate a width off the JavaScript thread.
  const scaleX = useGlide(Math.max(0, Math.min(1, share)), DURATION, DELAY);
  return (
    <View className="h-1 overflow-hidden rounded-full bg-raised">
      <Animated.View style={{ transformOrigin: 'left', transform: [{ scaleX }] }}>
        <View className="h-1 rounded-full bg-lime" />
      </Animated.View>
    </View>
  );
}
