import { Fragment } from 'react';
import { Sentence } from '../math/index.js';
import { Marker, Outline, Plot, Region, VizFrame } from '../plot/index.js';
import { useTheme, useWording } from '../ui/index.js';

function Figure({ figure: { faces, edges, hidden = [], marks = [], measures = [], centre, labels }, frame }) {
  const { colors } = useTheme();
  const lines = (all, look) => all.map((points, i) => <Outline key={i} points={points} {...look} />);
  return (
    <Plot
      testID="figure"
      {...frame}
      equalUnits
      labels={labels.map((label) => ({ ...label, color: label.isFound ? colors.accent : colors.ink }))}
    >
      {faces.map((points, i) => (
        <Region key={i} points={points} opacity={0.1} />
      ))}
      {lines(hidden, { color: colors.axis, width: 1.25, dashed: true })}
      {lines(marks, { color: colors.axis, width: 1.25 })}
      {lines(measures, { color: colors.curves[1] })}
      {lines(edges, { color: colors.text })}
      {centre && <Marker x={centre[0]} y={centre[1]} radius={3.5} color={colors.curves[1]} />}
    </Plot>
  );
}

/** Still figures at one scale, from shapeModel or triangleModel. */
export function Diagram({ testID, model: { figures, frame, summary } }) {
  const { t } = useWording();
  return (
    <VizFrame testID={testID} title={t('geometry.picture.title')} summary={summary}>
      {figures.map((figure, i) => (
        <Fragment key={i}>
          {figure.title && <Sentence message={figure.title} variant="label" tone="muted" />}
          <Figure figure={figure} frame={frame} />
        </Fragment>
      ))}
    </VizFrame>
  );
}
