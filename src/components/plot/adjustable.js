import { Platform } from 'react-native';
import { snapTo } from '../../utils/plot/ticks.js';
import { clamp } from '../../utils/plot/viewport.js';

const KEY_STEPS = { ArrowRight: 1, ArrowUp: 1, ArrowLeft: -1, ArrowDown: -1, PageUp: 10, PageDown: -10 };
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The props that make a view a slider for arrow keys and a screen reader's swipes. `step` is a size, or a function
 * (value, direction) that gives the next value. `valueText` is the value in spoken words.
 */
export function adjustable({ label, value, valueText, min, max, step = 1, onChange, onRelease }) {
  const next = typeof step === 'function' ? step : (from, direction) => snapTo(from + direction * step, step);
  function moveTo(target) {
    const allowed = clamp(target, min ?? -Infinity, max ?? Infinity);
    onChange(allowed);
    onRelease?.(allowed);
  }
  function moveBy(count) {
    let target = value;
    for (let i = 0; i < Math.abs(count); i++) target = next(target, Math.sign(count));
    moveTo(target);
  }

  const shared = { 'aria-label': label, 'aria-valuetext': valueText };
  if (Platform.OS !== 'web') {
    return {
      ...shared,
      accessible: true,
      accessibilityRole: 'adjustable',
      accessibilityActions: ACTIONS,
      onAccessibilityAction: ({ nativeEvent }) => moveBy(nativeEvent.actionName === 'increment' ? 1 : -1),
    };
  }
  return {
    ...shared,
    role: 'slider',
    tabIndex: 0,
    'aria-valuenow': value,
    'aria-valuemin': min,
    'aria-valuemax': max,
    onKeyDown(event) {
      const end = { Home: min, End: max }[event.key];
      if (!KEY_STEPS[event.key] && !Number.isFinite(end)) return;
      event.preventDefault();
      if (KEY_STEPS[event.key]) moveBy(KEY_STEPS[event.key]);
      else moveTo(end);
    },
  };
}
