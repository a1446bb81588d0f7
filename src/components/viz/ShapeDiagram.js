import { useMemo } from 'react';
import { shapeModel } from '../../utils/plot/shapeModel.js';
import { Diagram } from './Diagram.js';

export function ShapeDiagram({ viz, answerShown }) {
  return <Diagram testID="viz-shape" model={useMemo(() => shapeModel(viz, answerShown), [viz, answerShown])} />;
}
