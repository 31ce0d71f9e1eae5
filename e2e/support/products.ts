import type { Page } from '@playwright/test';

export const getCards = (page: Page) => page.getByRole('button', { name: /R\$\s\d+,\d\d/ });

export const getCard = (page: Page, name: string) =>
  page.getByRole('button').getByText(name, { exact: true });

export async function openProduct(page: Page, name: string) {
  await Promise.all([
    page.waitForResponse(/\/products\?query=/),
    page.getByRole('searchbox').fill(name),
  ]);
  await getCard(page, name).click();
}
