import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { AmountTile } from './AmountTile';
import { FittedFigure } from './FittedFigure';

jest.mock('./Icon', () => ({ Icon: () => null }));

const setFontScale = (fontScale) =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
const sizeOf = (text) => [screen.getByText(text).props.style].flat(Infinity).at(-1).fontSize;

test('a figure grows with the text setting as far as its room allows, and is never cut or shrunk by the system', () => {
  setFontScale(2);
  render(
    <>
      <FittedFigure text="$5.00" size={30} room={200} />
      <FittedFigure text="$48,765.43" size={30} room={200} />
    </>,
  );
  expect([sizeOf('$5.00'), sizeOf('$48,765.43')]).toEqual([60, 34]);
  const { allowFontScaling, adjustsFontSizeToFit, numberOfLines } = screen.getByText('$48,765.43').props;
  expect([allowFontScaling, adjustsFontSizeToFit, numberOfLines]).toEqual([false, undefined, undefined]);
});

test('a tile fits its amount to the room that it really has', () => {
  setFontScale(1);
  render(<AmountTile label="Earned" icon="wallet-outline" cents={568_250} />);
  expect(sizeOf('5682.50')).toBe(30);
  fireEvent(screen.getByText('5682.50'), 'layout', { nativeEvent: { layout: { width: 86 } } });
  expect(sizeOf('5682.50')).toBe(20);
});
