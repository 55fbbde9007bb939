import path from 'node:path';
import { expect, type Page, type Route } from '@playwright/test';
import { DEMO_PASSWORD } from '../../dev/environment';
import { PREVIEW_URL } from './baseConfig';

export const submitSignIn = async (page: Page, email: string, password = DEMO_PASSWORD) => {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
};

/** Launches the app, signs in and waits for Home. */
export const signIn = async (page: Page, { email }) => {
  await page.goto('/');
  await submitSignIn(page, email);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
};

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

export const tapButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Kills and launches the app. A read waits for the writes that the app has already issued. */
export const restartApp = async (page: Page) => {
  await page.evaluate(() => waymarkDevice.storage.getAllKeys());
  await page.reload();
};

const serveExportedFile = (route: Route) => {
  const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
  const fileName = pathname === '/' ? 'index.html' : pathname;
  return route.fulfill({ path: path.join(__dirname, '../../dev/dist', fileName) });
};

/** Airplane mode. The app's own files stay reachable, so `restartApp` is an offline launch. */
export const setOffline = async (page: Page, isOffline: boolean) => {
  const appFiles = `${PREVIEW_URL}/**`;
  await page.unroute(appFiles);
  if (isOffline) {
    await page.route(appFiles, serveExportedFile);
  }
  await page.context().setOffline(isOffline);
};

export const setAppActivity = (page: Page, activity: 'active' | 'inactive' | 'background') =>
  page.evaluate(value => waymarkDevice.appState.setActivity(value), activity);

/** Needs `page.clock.install()`. */
export const leaveApp = async (page: Page, durationMs: number) => {
  await setAppActivity(page, 'background');
  await page.clock.fastForward(durationMs);
  await setAppActivity(page, 'active');
};

/** Sets how the biometric prompt answers from now on. */
export const setPromptResult = (page: Page, result) =>
  page.evaluate(value => (waymarkDevice.biometrics.result = value), result);
