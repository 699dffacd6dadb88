import { nameProblem, tidyName } from './collectionName';

test.each([
  ['', 'blank'],
  [' \t\n\u200b', 'blank'],
  ['ž'.repeat(61), 'tooLong'],
  ['  dove  ZA\nKUC\u0301U ', 'taken'],
  [` ${'ž'.repeat(60)} `, undefined],
  ['🌙'.repeat(60), undefined],
  ['❤️', undefined],
])('the name %j has the problem %s', (typed, problem) => {
  expect(nameProblem(tidyName(typed), ['Dove za kuću', '🌙'])).toBe(problem);
});
