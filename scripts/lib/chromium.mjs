import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

const executablePath =
  process.env.CHROMIUM ??
  process.env.PATH.split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);
if (!executablePath) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM to its file.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };
