import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import {
  barAt,
  barFacts,
  barsSummary,
  binChoices,
  describeData,
  histogramModel,
  statisticsSummary,
} from '../../utils/plot/histogram.js';
import { TICK_CHARACTER_WIDTH, tickText } from '../../utils/plot/ticks.js';
import { Bars, Grid, Handle, Paced, Plot, Slider, VizFrame } from '../plot/index.js';
import { AppText, Chip, Directed, Row, space, useTheme, useWording } from '../ui/index.js';
import { Band, BoxPlot, CentreLines, StatisticsLegend } from './HistogramStatistics.js';

const plotHeight = (width) => Math.min(320, Math.max(220, 0.7 * width));

/** The selected bar at a glance. The handle and the summary say the same in words. */
function Readout({ facts }) {
  const { text } = useWording();
  return (
    <View aria-hidden testID="histogram-readout" style={styles.readout}>
      <Directed>
        <AppText variant="label" tone="accent" dir="ltr">{`${facts.from} ≤ x < ${facts.to}`}</AppText>
      </Directed>
      <AppText variant="label" tone="ink">
        {text(msg('statistics.histogram.share', facts))}
      </AppText>
    </View>
  );
}

export function Histogram({ viz, answerShown }) {
  const { fontScale } = useTheme();
  const { text, format } = useWording();
  const { locale } = format;
  const data = useMemo(() => describeData(viz), [viz]);
  // Left unset, the width and the start are round numbers, and the tallest bar is the one picked.
  const [{ zoomed, widthIndex, start }, setBins] = useState({ zoomed: data.canZoom });
  const [picked, setPicked] = useState();

  const choices = useMemo(() => binChoices(data, zoomed), [data, zoomed]);
  const chosen = widthIndex ?? choices.initial;
  const width = choices.widths[chosen];
  const model = useMemo(() => histogramModel(data, choices, width, start), [data, choices, width, start]);
  const { bars, view } = model;
  const index = barAt(bars, picked ?? model.tallest.from);
  const bar = bars[index];
  const selected = useMemo(() => [bar], [bar]);
  const facts = barFacts(bar, data.n, locale);
  const middleOf = ({ from, to }) => (from + to) / 2;
  const select = (barIndex) => setPicked(middleOf(bars[barIndex]));

  const results = useMemo(() => (answerShown ? statisticsSummary(data, locale) : []), [answerShown, data, locale]);
  const summary = useMemo(
    () => [...barsSummary(data, model, bar, locale), ...results],
    [data, model, bar, locale, results],
  );
  const sides = { left: String(data.n).length * TICK_CHARACTER_WIDTH * fontScale + 10, right: space.sm };

  return (
    <VizFrame testID="viz-histogram" title={text(msg('statistics.histogram.title'))} summary={summary}>
      <Paced>
        <Readout facts={facts} />
      </Paced>
      <View>
        <Plot
          testID="histogram-bars"
          view={view}
          height={plotHeight}
          inset={{ ...sides, top: space.xs, bottom: 22 * fontScale }}
          onPoint={({ x }) => select(barAt(bars, x))}
          handles={
            <Handle
              testID="histogram-bar"
              x={middleOf(bar)}
              y={bar.height}
              value={index}
              min={0}
              max={bars.length - 1}
              valueAt={({ x }) => barAt(bars, x)}
              label={text(msg('statistics.histogram.selected'))}
              valueText={text(msg('statistics.histogram.bar', facts))}
              onChange={select}
            />
          }
        >
          <Grid y="whole" />
          {answerShown && data.band && <Band band={data.band} />}
          <Bars bars={bars} opacity={0.25} />
          <Bars bars={selected} opacity={0.4} width={2} />
          {answerShown && <CentreLines data={data} />}
        </Plot>
        {answerShown && data.box && <BoxPlot box={data.box} xMin={view.xMin} xMax={view.xMax} {...sides} />}
      </View>
      {answerShown && <StatisticsLegend data={data} />}
      <View>
        <Slider
          testID="histogram-width"
          label={text(msg('statistics.histogram.width'))}
          value={chosen}
          valueText={tickText(width.size, locale)}
          min={0}
          max={choices.widths.length - 1}
          onChange={(value) => setBins({ zoomed, widthIndex: value })}
        />
        <Slider
          testID="histogram-start"
          label={text(msg('statistics.histogram.start'))}
          value={model.position}
          valueText={tickText(model.start, locale)}
          min={0}
          max={width.starts - 1}
          onChange={(position) => setBins({ zoomed, widthIndex, start: position })}
        />
      </View>
      {data.canZoom && (
        <Row>
          <Chip
            role="checkbox"
            icon={zoomed ? undefined : 'checkmark'}
            label={text(msg('statistics.histogram.showAll'))}
            selected={!zoomed}
            onPress={() => setBins({ zoomed: !zoomed })}
          />
        </Row>
      )}
    </VizFrame>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
});
