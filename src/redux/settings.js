import { DEFAULT_DECIMALS } from '../utils/notation/display.js';

export const SETTING_CHOICES = {
  theme: ['system', 'light', 'dark'],
  angleUnit: ['deg', 'rad'],
  revealMode: ['stepwise', 'all'],
};
export const DECIMALS_RANGE = { min: 2, max: 10 };

/** A language of null follows the device. */
export const initialSettings = {
  theme: 'system',
  language: null,
  angleUnit: 'deg',
  decimals: DEFAULT_DECIMALS,
  revealMode: 'stepwise',
};

export const changeSetting = (name, value) => ({ type: 'settings/change', name, value });

export const settingsReducer = (settings, action) =>
  action.type === 'settings/change' ? { ...settings, [action.name]: action.value } : settings;

export const isSettings = (data) =>
  Object.entries(SETTING_CHOICES).every(([name, choices]) => choices.includes(data?.[name])) &&
  (data.language === null || typeof data.language === 'string') &&
  Number.isInteger(data.decimals) &&
  data.decimals >= DECIMALS_RANGE.min &&
  data.decimals <= DECIMALS_RANGE.max;

/** What was stored, under whatever has been changed since the app started. */
export const mergeSettings = (stored, current) => ({
  ...stored,
  ...Object.fromEntries(Object.entries(current).filter(([name, value]) => value !== initialSettings[name])),
});
