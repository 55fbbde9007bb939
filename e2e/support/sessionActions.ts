import { expect, type Page } from '@playwright/test';
import { openTab, tapButton } from './appActions';

export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });

/** Starts from any tab. `plannedMin` is 30, 45, 60, 90 or 120. */
export const startSession = async (page: Page, { alias = '', plannedMin = 30 } = {}) => {
  await openTab(page, 'Session');
  await getTextbox(page, 'Client alias (optional)').fill(alias);
  await page.getByRole('radio', { name: String(plannedMin), exact: true }).click();
  await tapButton(page, 'Start session');
  await expect(page.getByRole('button', { name: 'Pause', exact: true })).toBeVisible();
};

export const writeSessionNotes = async (page: Page, notes: string) => {
  await tapButton(page, 'Notes');
  await getTextbox(page, 'Notes').fill(notes);
  await tapButton(page, 'Done');
};

/** Ends the live session and waits until it is saved. The debrief is then on screen. */
export const endSession = async (page: Page) => {
  await tapButton(page, 'End session');
  await tapButton(page, 'End and save');
  await expect(page.getByText('One-minute debrief')).toBeAttached();
};

/** Leaves the debrief for the summary, from which "Back" returns to the tabs. */
export const finishDebrief = async (page: Page, { whatWorked = '', toTry = '' } = {}) => {
  await getTextbox(page, 'What worked?').fill(whatWorked);
  await getTextbox(page, 'One thing to try next time').fill(toTry);
  await tapButton(page, whatWorked || toTry ? 'Done' : 'Skip for now');
  await expect(page.getByRole('heading', { name: 'Summary', exact: true })).toBeVisible();
};

/** Opens the picker behind `buttonName` and enters `value`, as `YYYY-MM-DD` or `HH:MM`. */
export const pickTime = async (page: Page, buttonName: string | RegExp, value: string) => {
  await tapButton(page, buttonName);
  await page.getByRole('textbox', { name: /^(Date|Time) \(/ }).fill(value);
  await tapButton(page, 'Done');
};
