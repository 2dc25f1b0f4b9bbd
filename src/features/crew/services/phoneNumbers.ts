// The full metadata, since the default set checks little more than a number's length.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

/** A valid number comes back formatted; any other stays as typed, with no E.164 form. */
export function readPhone(typed: string, region: string | null) {
  const defaultCountry = region && isSupportedCountry(region) ? region : 'US';
  const number = parsePhoneNumberFromString(typed, { defaultCountry, extract: false });
  if (!number?.isValid()) return { phoneText: typed, phoneE164: null };
  const phoneText =
    number.country === defaultCountry ? number.formatNational() : number.formatInternational();
  return { phoneText, phoneE164: number.number };
}
