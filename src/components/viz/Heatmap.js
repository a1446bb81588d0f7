import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { framesOf, heatmapModel } from '../../utils/plot/heatmap.js';
import { MathLabel, MathView } from '../math/index.js';
import { Slider, VizFrame } from '../plot/index.js';
import { Column, Directed, TOUCH_TARGET, mathSize, space, useWidth, useWording } from '../ui/index.js';
import { HeatmapGrid } from './HeatmapGrid.js';
import { HeatmapLegend } from './HeatmapLegend.js';

const LIKELY_MARGINS = 50;

const Panels = memo(function Panels({ model: { operands, main, chosen, limit, marks }, onPick }) {
  const [room, onLayout] = useWidth(LIKELY_MARGINS);
  return (
    <>
      <Directed style={styles.panels} onLayout={onLayout}>
        {operands.map((panel, i) => (
          <Column key={i} gap={space.xs} style={styles.panel}>
            <MathLabel tree={panel.title} />
            <HeatmapGrid panel={panel} room={room} />
          </Column>
        ))}
        <Column gap={space.xs} style={[styles.panel, styles.main]}>
          <MathView tree={main.title} size={mathSize.small + 1} style={styles.title} />
          <HeatmapGrid panel={main} room={room} chosen={chosen} onPick={onPick} />
        </Column>
      </Directed>
      <HeatmapLegend limit={limit} marks={marks} />
    </>
  );
});

/** The matrix of the last revealed step. The slider goes back through the earlier ones. */
export function Heatmap({ viz, steps, revealed }) {
  const { t, text } = useWording();
  const [scrubbed, setScrubbed] = useState();
  const [picked, setPicked] = useState();
  const frames = useMemo(() => framesOf(viz, steps, revealed), [viz, steps, revealed]);
  // Revealing another step brings the picture up to date again.
  const index = scrubbed?.revealed === revealed ? scrubbed.index : frames.length - 1;
  const { step } = frames[index];
  // Up to 72 cells change at once, which must not hold up the slider.
  const frame = useDeferredValue(frames[index]);

  // A picked entry is followed through the steps, except those that are about an entry of their own.
  const ownEntryFrame = frame.focus && frame;
  const place = picked?.ownEntryFrame === ownEntryFrame ? picked?.place : undefined;
  const pick = useCallback((next) => setPicked({ place: next, ownEntryFrame }), [ownEntryFrame]);
  const model = useMemo(() => heatmapModel(viz, frame, place), [viz, frame, place]);

  return (
    <VizFrame testID="viz-heatmap" title={t('matrix.heatmap.title')} summary={model.summary}>
      {frames.length > 1 && (
        <Slider
          testID="heatmap-steps"
          label={t('solution.steps')}
          value={index}
          valueText={text(
            step ? msg('matrix.heatmap.step', { n: step, total: steps.length }) : msg('solution.problem'),
          )}
          min={0}
          max={frames.length - 1}
          onChange={(next) => setScrubbed({ revealed, index: next })}
        />
      )}
      <Panels model={model} onPick={pick} />
    </VizFrame>
  );
}

const styles = StyleSheet.create({
  // Six cells of 44 need the card's padding on the narrowest phones.
  panels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
  },
  panel: { alignItems: 'center' },
  main: { width: '100%' },
  title: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', minHeight: TOUCH_TARGET },
});
