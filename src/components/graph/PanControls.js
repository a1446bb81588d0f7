import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { viewEnd } from '../../utils/solvers/graph/summary.js';
import { adjustable } from '../plot/index.js';
import { TOUCH_TARGET, useWording } from '../ui/index.js';

const STEPS_ACROSS_VIEW = 8;

function PanControl({ label, min, max, onShift, style }) {
  const { spoken } = useWording();
  const [centre, size] = [(min + max) / 2, max - min];
  const control = adjustable({
    label,
    value: centre,
    valueText: spoken(msg('graph.tab.range', { from: viewEnd(min, min, max), to: viewEnd(max, min, max) })),
    step: (value, direction) => value + (direction * size) / STEPS_ACROSS_VIEW,
    onChange: (value) => onShift((value - centre) / size),
  });
  return <View style={[styles.strip, style]} {...control} />;
}

/** Panning for arrow keys and screen readers: two unseen strips along the plot's edges, which touches pass through. */
export const PanControls = memo(function PanControls({ view: { xMin, xMax, yMin, yMax }, onJump }) {
  const { t } = useWording();
  const shift = (across, down) => onJump({ from: [across, down], to: [0, 0] });
  return (
    <>
      <PanControl
        label={t('graph.tab.panAcross')}
        min={xMin}
        max={xMax}
        onShift={(share) => shift(share, 0)}
        style={styles.across}
      />
      <PanControl
        label={t('graph.tab.panUp')}
        min={yMin}
        max={yMax}
        onShift={(share) => shift(0, -share)}
        style={styles.up}
      />
    </>
  );
});

const styles = StyleSheet.create({
  strip: { position: 'absolute', left: 2, bottom: 2, pointerEvents: 'none' },
  across: { right: 2, height: TOUCH_TARGET },
  up: { top: 2, width: TOUCH_TARGET },
});
