import { useMemo } from 'react';
import { triangleModel } from '../../utils/plot/triangleModel.js';
import { Diagram } from './Diagram.js';

export function TriangleDiagram({ viz, answerShown }) {
  return <Diagram testID="viz-triangle" model={useMemo(() => triangleModel(viz, answerShown), [viz, answerShown])} />;
}
