// The full metadata, since the default set checks little more than a number's length.
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';

// Contacts apps wrap a copied number in marks that set its direction.
const INVISIBLE_MARKS = /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;

/** A valid number comes back formatted; any other stays as typed, with no E.164 form. */
export function readPhone(typed: string, region: string | null) {
  const defaultCountry = region && isSupportedCountry(region) ? region : 'US';
  const visible = typed.replace(INVISIBLE_MARKS, '').replace(/\s/g, ' ').trim();
  const number = parsePhoneNumberFromString(visible, { defaultCountry, extract: false });
  if (!number?.isValid()) return { phoneText: typed, phoneE164: null };
  const phoneText =
    number.country === defaultCountry ? number.formatNational() : number.formatInternational();
  return { phoneText, phoneE164: number.number };
}
