import { parseClockTime } from './clockTime';

test.each([
  ['7:5', '07:05'],
  ['07.30', '07:30'],
  ['0730', '07:30'],
  ['730', '07:30'],
  [' 7 , 30 ', '07:30'],
  ['7 30', '07:30'],
  ['7h30', '07:30'],
  ['21:15 H', '21:15'],
  ['7', '07:00'],
  ['22 sata', '22:00'],
  ['٠٧:٣٠', '07:30'],
  ['0', '00:00'],
  ['24:00', '00:00'],
])('the time "%s" reads as %s', (typed, time) => expect(parseClockTime(typed)).toBe(time));

test.each(['', '25', '24:01', '7:60', '12345', '7:30 pm', '-7', 'pola osam', '7:300', '1'.repeat(100_000)])(
  'text %# is no time',
  (typed) => expect(parseClockTime(typed)).toBeNull(),
);
