import { z } from 'zod';

export const CODE_LENGTH = 6;

/** Only catches typing slips. The server decides which addresses are valid. */
export const emailSchema = z
  .string()
  .trim()
  .regex(/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/);

/** Returns the code after the field's text changed from `previousCode` to `text`. */
export function parseCodeInput(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, '');
  const appendedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  // A whole code pasted after some typed digits replaces them.
  return (appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits).slice(0, CODE_LENGTH);
}
