// eslint-disable-next-line no-restricted-imports -- the one place
import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';
import { guardTap } from './tapGuard';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  /** It stays where it is, and quick taps on it are meant, as on a stepper. */
  repeats?: boolean;
  /** A checkbox or chip, of which a sheet lets several be tapped in a row. */
  toggles?: boolean;
}

/** What every control is made of, so that none acts on the second tap of a double tap. */
export function Tappable({ onPress, repeats, toggles, ...props }: Props) {
  function press(event?: GestureResponderEvent) {
    const { pageX, pageY = 0 } = event?.nativeEvent ?? {};
    // A keyboard or a screen reader gives no position.
    if (pageX && !repeats) guardTap({ pageX, pageY, toggles });
    onPress();
  }
  return <Pressable {...props} onPress={press} />;
}
