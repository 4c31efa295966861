import {
  creditDetailsSchema,
  EMPTY_CREDIT_DETAILS,
  normalizeIpiNumber,
} from '../creditDetails';

describe('normalizeIpiNumber', () => {
  test.each([
    ['00000000199', '00000000199'],
    ['199', '00000000199'],
    [' 000 0000 02.97 ', '00000000297'],
    ['000-0000-0199', '00000000199'],
  ])('normalizes %j to %s', (text, expectedNumber) => {
    expect(normalizeIpiNumber(text)).toBe(expectedNumber);
  });

  test('expects 00 when the weighted sum is a multiple of 101', () => {
    expect(normalizeIpiNumber('91000000100')).toBe('91000000100');
  });

  test('expects 00 when the remainder is 1', () => {
    expect(normalizeIpiNumber('91000001000')).toBe('91000001000');
  });

  test.each([
    '',
    '123456789',
    '00000000000',
    '00000000198',
    '000000000199',
    'I-000000229-7',
  ])('rejects %j', (text) => {
    expect(normalizeIpiNumber(text)).toBeNull();
  });
});

describe('creditDetailsSchema', () => {
  test('requires no detail', () => {
    expect(creditDetailsSchema.isValidSync(EMPTY_CREDIT_DETAILS)).toBe(true);
  });

  test('stores the IPI number with 11 digits', () => {
    const details = creditDetailsSchema.cast({
      ...EMPTY_CREDIT_DETAILS,
      ipiNumber: ' 199',
    });

    expect(details.ipiNumber).toBe('00000000199');
  });

  test('rejects an IPI number with wrong check digits', () => {
    expect(
      creditDetailsSchema.isValidSync({ ...EMPTY_CREDIT_DETAILS, ipiNumber: '123456789' })
    ).toBe(false);
  });
});
