import { launch, screen, stored, tap } from '@testing/phone';
import { aTrip, recordsWith } from '@testing/records';

jest.mock('@/shared/config/device', () => ({
  device: { locale: 'de-DE', region: 'DE', decimalMark: ',', groupingMark: '.' },
}));

test('miles are shown and edited in the device’s number format', async () => {
  await launch(recordsWith({ mileage: [aTrip({ miles: 1234.5, roundTrip: false })] }));
  await tap('Mileage & Expenses');
  expect(screen.getAllByText('1.234,5 miles')).toHaveLength(2);
  await tap(/1.234,5 miles/);
  expect(screen.getByLabelText('Miles')).toHaveDisplayValue('1234,5');
  await tap('Save');
  expect(stored().mileage).toMatchObject([{ miles: 1234.5 }]);
});
