import { formatBytes, formatDuration } from './format';

test('durations', () => {
  expect([0, 59.9, 750, 3599, 3723].map(formatDuration)).toEqual([
    '0:00',
    '0:59',
    '12:30',
    '59:59',
    '1:02:03',
  ]);
});

test('sizes', () => {
  const sizes = [0, 1, 999_001, 12_460_000, 999_999_999].map(formatBytes);
  expect(sizes).toEqual(['0 kB', '1 kB', '1,0 MB', '12,5 MB', '1,0 GB']);
});
