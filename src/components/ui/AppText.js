import { memo } from 'react';
import { Platform, Text } from 'react-native';
import { useTheme } from './Appearance.js';
import { MAX_FONT_SCALE, typography } from './theme.js';

const DEFAULT_TONES = { title: 'ink', heading: 'ink', body: 'text', label: 'text', caption: 'muted' };
const HEADING_LEVELS = { title: 1, heading: 2 };
// On phones "left" means the start of the layout's direction.
const ALIGN_START = { textAlign: Platform.OS === 'web' ? 'start' : 'left' };

/** `variant` is a key of `typography`, and `tone` a key of the theme's colours. */
export const AppText = memo(function AppText({ variant = 'body', tone = DEFAULT_TONES[variant], style, ...props }) {
  const { colors, rtl } = useTheme();
  const level = HEADING_LEVELS[variant];
  return (
    <Text
      dir={rtl ? 'rtl' : 'ltr'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[typography[variant], ALIGN_START, { color: colors[tone] }, style]}
      {...props}
    />
  );
});
