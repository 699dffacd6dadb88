import { formatNumber, formatSigned, parseNumber } from './number';

const angle = { min: 10, max: 20, decimal: true };
const whole = { min: -60, max: 9999 };

test.each(['17,5', '17.5', ' 17 , 5 ', '+17,50', '17,5°', '17,5 °', '١٧٫٥', '１７．５'])(
  '"%s" is 17.5',
  (text) => {
    expect(parseNumber(text, angle)).toBe(17.5);
  },
);

test.each([
  ['+5', 5],
  ['−10', -10],
  ['– 10', -10],
  ['-10 min', -10],
  ['007', 7],
  ['5,0', 5],
  ['-0', 0],
  ['1 000', 1000],
  ['1.000', 1000],
  ['۳۳', 33],
])('"%s" is the whole number %d', (text, value) => {
  expect(parseNumber(text, whole)).toBe(value);
});

test.each(['', ' ', '-', 'pet', '1 7', '5,5', '1e2', '0x10', '--5', '5-', '-61', '10000', '9'.repeat(400)])(
  '"%s" is refused',
  (text) => {
    expect(parseNumber(text, whole)).toBeNull();
  },
);

test('what is written reads back', () => {
  expect([formatNumber(17.5), formatSigned(-10), formatSigned(0), formatSigned(2)]).toEqual([
    '17,5',
    '−10',
    '0',
    '+2',
  ]);
  expect(parseNumber(formatSigned(-10), whole)).toBe(-10);
});
