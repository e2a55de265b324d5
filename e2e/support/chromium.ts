import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : NAMES.flatMap(name => PATH.split(delimiter).map(folder => join(folder, name)));
  const found = candidates.find(existsSync);
  if (!found) {
    throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.');
  }
  return found;
}

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-quic'],
};
