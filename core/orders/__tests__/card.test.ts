import { cardSchemaOn } from '..';

const GOOD = { number: '4242 4242 4242 4242', expiry: '01/27', securityCode: '123' };
const check = (fields) => cardSchemaOn('2027-01-31T23:00:00Z').safeParse({ ...GOOD, ...fields });

test.each(['01/27', '1/27', '0127', '01 / 2027', '12-30'])('the expiry %s is good', (expiry) => {
  expect(check({ expiry }).data.number).toBe('4242424242424242');
});

test.each([
  [{ number: '4242 4242 4242 4241' }, 'Check the card number: a digit is wrong.'],
  [{ number: '4242' }, 'Enter the long number on the card.'],
  [{ expiry: '12/26' }, 'This card has expired.'],
  [{ expiry: '13/30' }, 'Enter it as MM/YY.'],
  [{ securityCode: '12' }, 'Enter 3 or 4 digits.'],
])('%j is refused', (fields, message) => {
  expect(check(fields).error.issues.map((issue) => issue.message)).toEqual([message]);
});
