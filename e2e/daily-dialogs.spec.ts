import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: 'reduce' });

async function expectSoundDialog(page: Page, name: string) {
  await expect(page.getByRole('dialog', { name })).toBeVisible();
  await expect(page.getByTestId('dialog-close')).toBeInViewport({ ratio: 1 });
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const axe = new AxeBuilder({ page }).setLegacyMode().include('[aria-modal]');
    expect((await axe.withTags(['wcag2a', 'wcag2aa']).analyze()).violations, name).toEqual([]);
  }
}

test("the counter's dialogs are accessible, and a refusal shows its field", async ({ page }) => {
  await page.goto('/brojac');
  await page.getByTestId('dhikr-new').tap();
  await page.getByTestId('dhikr-target').fill('0');
  await page.getByTestId('dhikr-save').tap();
  await expect(page.getByTestId('dhikr-text')).toBeFocused();
  await expectSoundDialog(page, 'Moj zikr');

  await page.getByTestId('dialog-close').tap();
  await expectSoundDialog(page, 'Odbaciti unos?');
  await page.getByTestId('dialog-confirm').tap();

  await page.getByRole('button', { name: 'Promijeni' }).tap();
  await expect(page.getByText('Elhamdulillah')).toBeVisible();
  await expectSoundDialog(page, 'Izaberi zikr');
});

test("a reminder's dialog is accessible, with its error", async ({ page }) => {
  await page.goto('/podsjetnici');
  await page.getByTestId('reminder-edit-daily').tap();
  await page.getByTestId('reminder-time').fill('99');
  await page.getByTestId('dialog-confirm').tap();
  await expect(page.getByText('Upiši vrijeme od')).toBeInViewport();
  await expectSoundDialog(page, 'Dnevni sadržaj');
});
