import { AccessibilityInfo, Platform } from 'react-native';

// Browsers only announce changes to a region that was already there.
const liveRegion = Platform.OS === 'web' ? document.body.appendChild(document.createElement('div')) : undefined;
liveRegion?.setAttribute('aria-live', 'polite');
liveRegion?.setAttribute('data-testid', 'announcements');
liveRegion?.setAttribute('style', 'position:absolute;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)');

/** Has a screen reader say `text`. */
export function announce(text) {
  if (liveRegion) liveRegion.replaceChildren(text);
  else AccessibilityInfo.announceForAccessibility(text);
}
