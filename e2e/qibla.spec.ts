import { expect, test, type Page } from '@playwright/test';

async function openIn(page: Page, city: string) {
  await page.goto('/kibla');
  await page.getByTestId('city-search').fill(city);
  await page.getByTestId('city-option').first().click();
}

test('without a sensor or a location, the bearing comes from the city', async ({ page }) => {
  await openIn(page, 'sarajevo');
  await expect(page.getByTestId('qibla-bearing')).toHaveText('134,7°');
  await expect(page.getByText('Kompas ovdje nije dostupan.')).toBeVisible();
  await expect(page.getByText('Prema gradu: Sarajevo')).toBeVisible();
});

test('with the location allowed, it comes from there', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 40.7128, longitude: -74.006 });
  await openIn(page, 'sarajevo');
  await expect(page.getByText('Prema tvojoj lokaciji')).toBeVisible();
  await expect(page.getByTestId('qibla-bearing')).toHaveText('58,5°');
});

test('in Mecca it gives no bearing', async ({ page }) => {
  await openIn(page, 'mekka');
  await expect(page.getByText('Kaba preblizu')).toBeVisible();
  await expect(page.getByTestId('qibla-bearing')).toHaveCount(0);
});
