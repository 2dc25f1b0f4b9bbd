import { rateInput, readOrNull } from '@/domain/inputs';
import { device } from '../../config/device';
import { moneyFormat } from '../../utils/moneyFormat';
import { TextField, type TextFieldProps } from './TextField';

/** A mileage rate, with its currency and what it comes to, since rates are often quoted in cents. */
export function RateField({ currency, hint, ...field }: TextFieldProps & { currency: string }) {
  const money = moneyFormat(device.locale, currency);
  const rateCents = readOrNull(rateInput, field.value);
  const example = rateCents !== null && `10 miles are ${money(Math.round(rateCents * 10))}.`;
  return (
    <TextField
      {...field}
      variant="number"
      unit={`${currency} per mile`}
      hint={[example, hint].filter(Boolean).join(' ')}
    />
  );
}
