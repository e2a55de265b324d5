import type {Browser, Page} from '@playwright/test';
import {DEVICE_KEY, type DeviceSettings} from '../../dev/preview/deviceSettings';

export interface PhoneOptions extends Partial<Pick<DeviceSettings, 'permission' | 'storeAccount'>> {
  /** Starts signed in, with notifications allowed. Without one, this is a first launch. */
  account?: {token: string};
  /** What the app's key-value storage holds at the start. */
  storage?: Record<string, string>;
  /** For an account that gets alerts at random times, whose banners would intercept clicks. */
  hideBanners?: boolean;
  language?: 'en' | 'ja';
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  deviceScaleFactor?: number;
}

/** Opens the app on a phone of its own: no two share storage. */
export async function launchPhone(browser: Browser, previewUrl: string, options: PhoneOptions) {
  const {account, storeAccount, width = 390, height = 844} = options;
  const state: Partial<DeviceSettings> = {
    token: account?.token,
    permission: options.permission ?? (account ? 'granted' : 'unasked'),
    storeAccount,
  };
  const stored = {...options.storage, [DEVICE_KEY]: JSON.stringify({state})};
  const localStorage = Object.entries(stored).map(([name, value]) => ({name, value}));

  const context = await browser.newContext({
    viewport: {width, height},
    deviceScaleFactor: options.deviceScaleFactor,
    colorScheme: options.colorScheme,
    locale: options.language === 'ja' ? 'ja-JP' : 'en-GB',
    timezoneId: 'Asia/Tokyo',
    storageState: {cookies: [], origins: [{origin: previewUrl, localStorage}]},
  });
  if (options.hideBanners) {
    await context.addInitScript(() => {
      const styleSheet = new CSSStyleSheet();
      styleSheet.replaceSync('.banners {display: none}');
      document.adoptedStyleSheets.push(styleSheet);
    });
  }
  const page = await context.newPage();
  await page.goto(previewUrl);
  return page;
}

/** The notifications on screen, newest first. Click one to press it. */
export const banners = (phone: Page) => phone.locator('.banners').getByRole('article');

/** Answers the permission prompt, the local store or a test login. */
export const answerPrompt = (phone: Page, choice: string) =>
  phone.locator('.system-prompt').getByRole('button', {name: choice, exact: true}).click();
