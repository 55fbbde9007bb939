import { expect, type Page } from '@playwright/test';
import { tapButton } from './appActions';

/** The lesson's or module's download control on the visible screen, in the given state. */
export const getDownloadControl = (page: Page, stateLabel: string, title: string) =>
  page.getByRole('button', { name: `${stateLabel}: ${title}`, exact: true });

export const startDownload = async (page: Page, title: string) => {
  await getDownloadControl(page, 'Download', title).click();
  await tapButton(page, 'Download now');
};

export const finishDownload = async (page: Page, title: string) => {
  await startDownload(page, title);
  await expect(getDownloadControl(page, 'Downloaded', title)).toBeVisible({ timeout: 60_000 });
};

export const setMediaFaults = (page: Page, faults) =>
  page.evaluate(changes => void Object.assign(waymarkDevice.mediaFiles.faults, changes), faults);

export const setConnectionType = (page: Page, connectionType) =>
  page.evaluate(type => waymarkDevice.network.setConnectionType(type), connectionType);

export const damageVideos = (page: Page, damage) =>
  page.evaluate(kind => waymarkDevice.mediaFiles.damageVideos(kind), damage);
