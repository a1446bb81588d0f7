import { StyleSheet, View } from 'react-native';
import { snapTo } from '../../utils/plot/ticks.js';
import { clamp } from '../../utils/plot/viewport.js';
import { TOUCH_TARGET, memoByValue, useTheme } from '../ui/index.js';
import { adjustable } from './adjustable.js';
import { useFrame } from './context.js';
import { DragArea } from './gestures.js';

const HALO = 32;
const DOT = 16;

/** The dot in a soft ring that says "drag me". */
export const Knob = memoByValue(function Knob({ color }) {
  const { colors } = useTheme();
  const backgroundColor = color ?? colors.accent;
  return (
    <>
      <View style={[styles.halo, { backgroundColor }]} />
      <View style={[styles.dot, { backgroundColor, borderColor: colors.surface }]} />
    </>
  );
});

/**
 * A point at (x, y) that stands for one `value` (x by default) between `min` and `max`. It goes in a Plot's `handles`.
 * A drag, an arrow key and a screen reader's swipe all call `onChange(value)`, and `onRelease(value)` when they end.
 * `valueAt({x, y}, frame)` turns the dragged point into a value; by default that is x, snapped to a numeric `step`.
 * See `adjustable` for `label`, `valueText` and `step`. A point outside the view is held at its edge.
 */
export function Handle({ x, y, value = x, valueAt, color, testID, ...control }) {
  const frame = useFrame();
  const { min = -Infinity, max = Infinity, step, onChange, onRelease } = control;
  const left = clamp(frame.toX(x) || 0, 0, frame.width);
  const top = clamp(frame.toY(y) || 0, 0, frame.height);

  function drag(pixelX, pixelY) {
    const point = { x: frame.fromX(pixelX), y: frame.fromY(pixelY) };
    const wanted = valueAt ? valueAt(point, frame) : typeof step === 'number' ? snapTo(point.x, step) : point.x;
    const allowed = clamp(wanted, min, max);
    if (Number.isNaN(allowed)) return value;
    if (allowed !== value) onChange(allowed);
    return allowed;
  }

  return (
    <View
      testID={testID}
      style={[knobTarget, styles.placed, { transform: [{ translateX: left }, { translateY: top }] }]}
      {...adjustable({ value, ...control })}
    >
      <Knob color={color} />
      <DragArea x={left} y={top} onDrag={drag} onRelease={onRelease} />
    </View>
  );
}

export const knobTarget = {
  position: 'absolute',
  width: TOUCH_TARGET,
  height: TOUCH_TARGET,
  borderRadius: TOUCH_TARGET / 2,
  alignItems: 'center',
  justifyContent: 'center',
};

const styles = StyleSheet.create({
  placed: { left: -TOUCH_TARGET / 2, top: -TOUCH_TARGET / 2, cursor: 'pointer' },
  halo: { position: 'absolute', width: HALO, height: HALO, borderRadius: HALO / 2, opacity: 0.22 },
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2 },
});
