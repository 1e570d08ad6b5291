export const CODE_LENGTH = 6;
export const MAX_BUSINESS_NAME_LENGTH = 200;
export const MAX_REGISTRATION_NO_LENGTH = 64;
export const SECTORS = [
  'usedCars',
  'watches',
  'bags',
  'jewellery',
  'property',
  'drones',
  'travel',
  'food',
  'other',
];

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@,;<>]+@[^\s@,;<>.]+(\.[^\s@,;<>.]+)+$/;

/** Returns `{ email }`, trimmed and in lower case, or `{ error: 'required' | 'invalid' }`. */
export function parseEmail(text) {
  // Chinese keyboards produce full-width characters, and U+3002 for a full stop.
  const email = text.normalize('NFKC').replaceAll('。', '.').trim().toLowerCase();
  if (email === '') {
    return { error: 'required' };
  }
  const isValid = email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email);
  return isValid ? { email } : { error: 'invalid' };
}

/**
 * Returns the digits of the code field after its text changed from `previousCode` to `text`.
 * Input appended to a complete code starts a new one, so a wrong code needs no deleting.
 */
export function parseCode(text, previousCode = '') {
  const digits = text.normalize('NFKC').replace(/\D/g, '');
  const isOverflow = digits.length > CODE_LENGTH && digits.startsWith(previousCode);
  return (isOverflow ? digits.slice(previousCode.length) : digits).slice(0, CODE_LENGTH);
}

/** Returns `{ fields }` for `POST /applications`, or `{ errors }` with a code for each bad field. */
export function parseApplication(values) {
  const fields = {
    name: values.name.trim(),
    registrationNo: values.registrationNo.normalize('NFKC').trim().toUpperCase(),
    sectors: SECTORS.filter((sector) => values.sectors.includes(sector)),
  };
  const errors = {
    name: getLengthError(fields.name, MAX_BUSINESS_NAME_LENGTH),
    registrationNo: getLengthError(fields.registrationNo, MAX_REGISTRATION_NO_LENGTH),
    sectors: getLengthError(fields.sectors, SECTORS.length),
  };
  return Object.values(errors).some(Boolean) ? { errors } : { fields };
}

function getLengthError(value, maxLength) {
  if (value.length === 0) {
    return 'required';
  }
  return value.length > maxLength ? 'tooLong' : undefined;
}
