import { device } from '../config/device';

let format: Intl.NumberFormat | undefined;

export function formatMiles(miles: number): string {
  format ??= new Intl.NumberFormat(device.locale, { maximumFractionDigits: 1 });
  return `${format.format(miles)} ${miles === 1 ? 'mile' : 'miles'}`;
}
