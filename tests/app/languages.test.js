import { screen } from '@testing-library/react-native';
import ar from '../../src/utils/i18n/locales/ar.js';
import { dark } from '../../src/components/ui/theme.js';
import { openApp, press } from './support.js';

test('acceptance 9: theme, language and direction change without a restart', async () => {
  await openApp('settings');
  await press(screen.getByRole('radio', { name: 'Dark' }));
  await press(screen.getByRole('radio', { name: 'العربية' }));
  await press(await screen.findByRole('tab', { name: ar.ui.home.title }));
  expect(screen.getByText(ar.ui.home.continueHint)).toHaveStyle({ color: dark.muted });
  expect(JSON.stringify(screen.toJSON(), (key, value) => (key.startsWith('_') ? undefined : value))).toContain(
    '"direction":"rtl"',
  );
});
