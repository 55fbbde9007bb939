import type { Page } from '@playwright/test';
import { openTab, tapButton } from './appActions';
import { getTextbox } from './sessionActions';

/** Starts from any tab, and leaves the editor open. */
export const writeDiaryEntry = async (page: Page, text: string) => {
  await openTab(page, 'Diary');
  await tapButton(page, 'New entry');
  await getTextbox(page, 'Diary entry').fill(text);
};

/** Starts from the Lesson screen. */
export const writeLessonNote = async (page: Page, text: string) => {
  await page.getByRole('button', { name: 'Add note' }).last().click();
  await getTextbox(page, 'Lesson note').fill(text);
  await tapButton(page, 'Done');
};
