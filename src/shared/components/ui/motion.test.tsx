import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { useLessMotion } from '../../hooks/useLessMotion';
import { Button } from './Button';
import { Meter } from './Meter';
import { Rise } from './Rise';

const drawnStyle = () => screen.UNSAFE_getByType(Animated.View).findByType('View').props.style;

beforeEach(() => {
  jest.useFakeTimers();
  useLessMotion.setState(false, true);
});

test('a block can be read and pressed before it has risen', () => {
  const onPress = jest.fn();
  render(
    <Rise order={2}>
      <Button label="Add payment" onPress={onPress} />
    </Rise>,
  );
  expect(drawnStyle()).toMatchObject({ opacity: 0.9, transform: [{ translateY: 10 }] });
  fireEvent.press(screen.getByRole('button', { name: 'Add payment' }));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('under reduced motion a block starts in its place', () => {
  useLessMotion.setState(true, true);
  render(<Rise>{null}</Rise>);
  expect(drawnStyle()).toMatchObject({ opacity: 1, transform: [{ translateY: 0 }] });
});

test('a bar starts empty, and is at its share as soon as motion is reduced', () => {
  render(<Meter share={0.4} />);
  expect(drawnStyle().transform).toEqual([{ scaleX: 0 }]);
  act(() => useLessMotion.setState(true, true));
  screen.rerender(<Meter share={1.5} />);
  expect(drawnStyle().transform).toEqual([{ scaleX: 1 }]);
});
