import { getLocales } from 'expo-localization';

const [locale] = getLocales();

export const device = {
  locale: locale.languageTag,
  region: locale.regionCode,
  decimalMark: locale.decimalSeparator ?? '.',
  groupingMark: locale.digitGroupingSeparator ?? ',',
};
