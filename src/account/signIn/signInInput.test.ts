import { emailSchema, parseCodeInput } from './signInInput';

test.each([
  ['a typed digit', '123', '12', '123'],
  ['backspace', '12', '123', '12'],
  ['a seventh digit', '1234567', '123456', '123456'],
  ['a paste with a space', '012 345', '', '012345'],
  [
    'a paste of the whole email',
    'Your Siang code is 123456. It works for 10 minutes.',
    '',
    '123456',
  ],
  ['a paste after typed digits', '98123456', '98', '123456'],
  ['autofill over typed digits', '123456', '98', '123456'],
])('the code field handles %s', (_description, text, previousCode, expectedCode) => {
  expect(parseCodeInput(text, previousCode)).toBe(expectedCode);
});

test.each(['mali+thai@example.co.th', "o'brien@example.com", 'mali@ตัวอย่าง.ไทย'])(
  '%s is accepted',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(true);
  },
);

test.each(['', 'mali', 'mali@example', 'mali@example..com', 'ma li@example.com'])(
  '"%s" is rejected',
  (email) => {
    expect(emailSchema.safeParse(email).success).toBe(false);
  },
);
