import { expect, test } from '@playwright/test';
import { globSync, readFileSync } from 'node:fs';
import { testBuild } from '../tools/lib/testPorts';

test.beforeEach(({ page }) => page.goto('/podsjetnici'));

test('the browser says that reminders need the phone app', async ({ page }) => {
  await expect(page.getByText('Podsjetnici rade samo u aplikaciji na telefonu.')).toBeVisible();
  await expect(page.getByRole('switch', { disabled: true })).toHaveCount(10);
});

test('an offset out of range is refused with its limits, and a valid one is kept', async ({ page }) => {
  await page.getByTestId('reminder-edit-maghrib').click();
  await page.getByTestId('reminder-offset').fill('-61');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('Upiši cijeli broj od −60 do 60.')).toBeVisible();
  await expect(page.getByTestId('reminder-offset')).toHaveValue('-61');

  await page.getByTestId('reminder-offset').fill(' - 10 min');
  await page.getByRole('radio', { name: 'Melodija' }).click();
  await page.getByTestId('dialog-confirm').click();
  await page.reload();
  await expect(page.getByTestId('reminder-edit-maghrib')).toContainText('10 min ranije · Melodija');
});

test('a time is read as typed, and nonsense is refused', async ({ page }) => {
  await page.getByTestId('reminder-edit-bedtime').click();
  await page.getByTestId('reminder-time').fill('25.00');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByText('Upiši vrijeme od 00:00 do 23:59')).toBeVisible();

  await page.getByTestId('reminder-time').fill('2315');
  await page.getByTestId('dialog-confirm').click();
  await expect(page.getByTestId('reminder-edit-bedtime')).toContainText('U 23:15');
});

test("the web app's code has no scheduler, widget or magnetic model", () => {
  const code = globSync(`${testBuild}/**/*.js`)
    .map((file) => readFileSync(file, 'utf8'))
    .join();
  const marks = [
    'reminder-edit-',
    'startScheduler',
    'ExpoNotificationScheduler',
    'syncWidgets',
    'ExpoWidgets',
    'RNWidget',
    'WatchConnectivity',
    'WMM-2025',
  ];
  expect(marks.filter((mark) => code.includes(mark))).toEqual(['reminder-edit-']);
});
