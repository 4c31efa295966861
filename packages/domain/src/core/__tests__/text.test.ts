import { getFirstName, getInitials, normalizeSearchText } from '../text';

describe('normalizeSearchText', () => {
  test.each([
    ['  ZOË  Sørensen ', 'zoe sorensen'],
    ['Łukasz Żółć', 'lukasz zolc'],
    ['Straße STRAẞE', 'strasse strasse'],
    ['İpek Işık', 'ipek isik'],
    ['Đặng Nguyễn Phương', 'dang nguyen phuong'],
    ['Ｎｉａ', 'nia'],
    ['O’Neil', "o'neil"],
    ['Mary‑Jane', 'mary-jane'],
    ['山田 🎸', '山田 🎸'],
  ])('folds %j to %j', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test.each([
    ['ΟΔΥΣ', 'Οδυσσέας'],
    ['김미', '김민준'],
    ['김ㅁ', '김민준'],
  ])('keeps the partly typed %j a prefix of %j', (typedText, name) => {
    expect(normalizeSearchText(name).startsWith(normalizeSearchText(typedText))).toBe(
      true
    );
  });
});

describe('getInitials', () => {
  test.each([
    ['Nia Adair', 'NA'],
    ['  nia  ', 'N'],
    ['Juan Pablo de la Cruz', 'JC'],
    ['E\u0301lodie Øst', 'ÉØ'],
    ['"Big" (Tom)', 'BT'],
    ['Nia Adair 🎸', 'NA'],
    ['🎸🎹', '🎸'],
    ['𠮷田 太郎', '𠮷太'],
    ['김민준', '김'],
    ['', ''],
  ])('abbreviates %j as %j', (displayName, expected) => {
    expect(getInitials(displayName)).toBe(expected);
  });
});

test('getFirstName returns the first word', () => {
  expect(getFirstName(' Mary-Jane  Okafor ')).toBe('Mary-Jane');
});
