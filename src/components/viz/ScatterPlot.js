import { useMemo } from 'react';
import { scatterModel, scatterSummary } from '../../utils/plot/scatter.js';
import { Dots, Grid, Line, Plot, VizFrame } from '../plot/index.js';
import { useWording } from '../ui/index.js';

const CROWDED = 200;

export function ScatterPlot({ viz, answerShown }) {
  const { t } = useWording();
  const { points, view } = useMemo(() => scatterModel(viz), [viz]);
  const summary = useMemo(() => scatterSummary(viz, answerShown), [viz, answerShown]);
  const dots = points.length > CROWDED ? { radius: 2, opacity: 0.6 } : { radius: 4 };
  return (
    <VizFrame testID="viz-scatter" title={t('statistics.scatter.title')} summary={summary}>
      <Plot view={view}>
        <Grid />
        <Dots points={points} {...dots} />
        {answerShown && <Line testID="fitted-line" through={viz.centre} slope={viz.slope} series={1} dashed={false} />}
      </Plot>
    </VizFrame>
  );
}
