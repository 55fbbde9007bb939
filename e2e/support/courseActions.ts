import type { Page } from '@playwright/test';
import { openTab } from './appActions';

/** Opens the Course tab and expands the module, unless it is expanded already. */
export const expandModule = async (page: Page, moduleNumber: number) => {
  await openTab(page, 'Course');
  const header = page.getByRole('button', { name: new RegExp(`^Module ${moduleNumber}:`) });
  if ((await header.getAttribute('aria-expanded')) === 'false') await header.click();
};

export const openLesson = async (page: Page, moduleNumber: number, title: string) => {
  await expandModule(page, moduleNumber);
  await page.getByRole('button', { name: `${title}, ` }).click();
};
