import attempt from './en/attempt.json' with { type: 'json' };
import definite from './en/definite.json' with { type: 'json' };
import derivative from './en/derivative.json' with { type: 'json' };
import equations from './en/equations.json' with { type: 'json' };
import formulas from './en/formulas.json' with { type: 'json' };
import geometry from './en/geometry.json' with { type: 'json' };
import graph from './en/graph.json' with { type: 'json' };
import input from './en/input.json' with { type: 'json' };
import integral from './en/integral.json' with { type: 'json' };
import limit from './en/limit.json' with { type: 'json' };
import matrix from './en/matrix.json' with { type: 'json' };
import plot from './en/plot.json' with { type: 'json' };
import solution from './en/solution.json' with { type: 'json' };
import spoken from './en/spoken.json' with { type: 'json' };
import statistics from './en/statistics.json' with { type: 'json' };
import trigonometry from './en/trigonometry.json' with { type: 'json' };
import ui from './en/ui.json' with { type: 'json' };

export default {
  attempt,
  definite,
  derivative,
  equations,
  formulas,
  geometry,
  graph,
  input,
  integral,
  limit,
  matrix,
  plot,
  solution,
  spoken,
  statistics,
  trigonometry,
  ui,
};
