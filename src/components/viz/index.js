import { BothSidesGraph } from './BothSidesGraph.js';
import { EquationGraph } from './EquationGraph.js';
import { Heatmap } from './Heatmap.js';
import { Histogram } from './Histogram.js';
import { IntegralArea } from './IntegralArea.js';
import { LimitGraph } from './LimitGraph.js';
import { ScatterPlot } from './ScatterPlot.js';
import { ShapeDiagram } from './ShapeDiagram.js';
import { TangentGraph } from './TangentGraph.js';
import { TriangleDiagram } from './TriangleDiagram.js';
import { UnitCircle } from './UnitCircle.js';

/** By a solution's `viz.kind`. Each takes {viz, steps, revealed, answerShown, onSolve} and draws its own card. */
export const PICTURES = {
  area: IntegralArea,
  bothSides: BothSidesGraph,
  heatmap: Heatmap,
  histogram: Histogram,
  limit: LimitGraph,
  quadratic: EquationGraph,
  scatter: ScatterPlot,
  shape: ShapeDiagram,
  tangent: TangentGraph,
  triangle: TriangleDiagram,
  unitCircle: UnitCircle,
};
