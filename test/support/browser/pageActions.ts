import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  for (const digit of pin) await pressButton(page, digit);
}
