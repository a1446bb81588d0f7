import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { snapTo } from '../../utils/plot/ticks.js';
import { clamp } from '../../utils/plot/viewport.js';
import { MathLabel } from '../math/index.js';
import { AppText, Directed, TOUCH_TARGET, memoByValue, space, useLatest, useTheme } from '../ui/index.js';
import { Knob, knobTarget } from './Handle.js';
import { Paced } from './Paced.js';
import { adjustable } from './adjustable.js';
import { ScrubArea } from './gestures.js';

const END_ROOM = TOUCH_TARGET / 2;

const Track = memoByValue(function Track({ caption, color, testID, ...control }) {
  const { colors, fontScale } = useTheme();
  const [width, setWidth] = useState(0);
  const { label, value, valueText, min, max, step = 1, onChange, onRelease } = control;
  const length = Math.max(1, width - 2 * END_ROOM);
  const travelled = length * clamp((value - min) / (max - min) || 0, 0, 1);
  const isMaths = typeof caption === 'object';

  function slideTo(x) {
    const wanted = clamp(snapTo(min + ((x - END_ROOM) / length) * (max - min), step), min, max);
    if (wanted !== value) onChange(wanted);
    return wanted;
  }

  const track = (
    <View
      testID={testID}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.area, isMaths && styles.fill]}
      {...adjustable(control)}
    >
      <View style={[styles.track, { backgroundColor: colors.outline }]} />
      <View style={[knobTarget, styles.thumb, { transform: [{ translateX: travelled }] }]}>
        <Knob color={color} />
      </View>
      <ScrubArea onPoint={slideTo} onRelease={onRelease} />
    </View>
  );

  return isMaths ? (
    <Directed style={styles.line}>
      <Paced>
        <View aria-hidden style={{ minWidth: 84 * fontScale }}>
          <MathLabel tree={caption} />
        </View>
      </Paced>
      {track}
    </Directed>
  ) : (
    <View>
      <Paced>
        <View aria-hidden style={styles.line}>
          <AppText variant="label" style={styles.fill}>
            {caption ?? label}
          </AppText>
          <AppText variant="label" tone="ink">
            {valueText}
          </AppText>
        </View>
      </Paced>
      <Directed>{track}</Directed>
    </View>
  );
});

/**
 * A track for a `value` from `min` to `max` in multiples of `step`. `label` names it for a screen reader.
 * `caption` is what is seen: a string above the track (the label by default), or a written tree such as a = 2 beside it.
 * `valueText` is the spoken value, and is also shown after a string caption. Calls `onChange(value)` and `onRelease(value)`.
 */
export const Slider = ({ onChange, onRelease, ...props }) => (
  <Track {...props} onChange={useLatest(onChange)} onRelease={useLatest(onRelease)} />
);

const styles = StyleSheet.create({
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  area: { height: TOUCH_TARGET, justifyContent: 'center', borderRadius: END_ROOM, cursor: 'pointer' },
  track: { height: 3, borderRadius: 2, marginHorizontal: END_ROOM, opacity: 0.7 },
  thumb: { left: 0, top: 0 },
});
