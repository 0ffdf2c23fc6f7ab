import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { z } from 'zod';

// A phone that dials these digits first reaches an emergency or service line, whatever follows them.
const SERVICE_NUMBER_PATTERN = /^\+1([1-9]11|112|933|988)/;

/** Accepts a number as people type it in the United States, and yields E.164. */
export const phoneNumberSchema = z
  .string()
  .trim()
  .max(32)
  .transform((text, context) => {
    const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry: 'US', extract: false });
    if (phoneNumber && SERVICE_NUMBER_PATTERN.test(phoneNumber.number)) {
      context.addIssue('Must not be an emergency or service number');
    } else if (!phoneNumber?.isPossible() || phoneNumber.ext) {
      context.addIssue('Must be a full telephone number with its area code and no extension');
    }
    return String(phoneNumber?.number);
  });
