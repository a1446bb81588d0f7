import { memo } from 'react';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from './Appearance.js';

export const ICON_FONT = Ionicons.font;

/** An Ionicons glyph. It is decoration: the control around it carries the label. `mirrors` flips it for right-to-left. */
export const Icon = memo(function Icon({ name, tone = 'text', size = 22, mirrors }) {
  const { colors, rtl } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[tone]}
      style={mirrors && rtl && { transform: [{ scaleX: -1 }] }}
    />
  );
});
