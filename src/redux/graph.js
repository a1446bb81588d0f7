// The Graph tab. A function's `slot` (0 to 5) is its identity, and gives it its letter, colour and dash.
// `evalX` is the text typed in "Evaluate at x", and `evalSlot` the function that it is put into.

export const MAX_FUNCTIONS = 6;
// Well past what the parser accepts, so that its own message is seen, yet a stray paste is not stored whole.
const LONGEST_TEXT = 1000;
const SLOTS = Array.from({ length: MAX_FUNCTIONS }, (_, slot) => slot);
const HOME_VIEW = { xMin: -10, xMax: 10, yMin: -10, yMax: 10, equalUnits: true };

const entry = (slot, expression = '') => ({ slot, expression, visible: true });

export const initialGraph = { functions: [entry(0)], ...HOME_VIEW, evalX: '', evalSlot: 0 };

/** Adds these expressions to the Graph tab as far as there is room. The student's own always stay. */
export const plotExpressions = (texts) => ({ type: 'graph/plot', texts });
export const addFunction = () => ({ type: 'graph/add' });
export const editFunction = (slot, expression) => ({ type: 'graph/edit', slot, expression });
export const toggleFunction = (slot) => ({ type: 'graph/toggle', slot });
export const removeFunction = (slot) => ({ type: 'graph/remove', slot });
/** `view` is {xMin, xMax, yMin, yMax, equalUnits?}. */
export const setView = (view) => ({ type: 'graph/view', view });
export const resetView = () => setView(HOME_VIEW);
export const evaluateAt = (slot, text) => ({ type: 'graph/evaluate', slot, text });

function withAdded(functions, expression) {
  const slot = SLOTS.find((free) => functions.every((other) => other.slot !== free));
  return slot === undefined ? functions : [...functions, entry(slot, expression)];
}

const isPlotted = (functions, text) => functions.some(({ expression }) => expression === text);

function withPlotted(functions, texts) {
  const own = functions
    .filter(({ expression }) => expression.trim())
    .map((f) => (texts.includes(f.expression) ? { ...f, visible: true } : f));
  return texts.reduce((all, text) => (isPlotted(all, text) ? all : withAdded(all, text)), own);
}

/** Whether `action` asked to plot something that `graph`, the state after it, had no room for. */
export const leftOutAPlot = (graph, action) =>
  action.type === 'graph/plot' && !action.texts.every((text) => isPlotted(graph.functions, text));

export function graphReducer(graph, action) {
  const { functions } = graph;
  const listing = (next) => ({ ...graph, functions: next.length ? next : initialGraph.functions });
  const changing = (change) => listing(functions.map((f) => (f.slot === action.slot ? { ...f, ...change(f) } : f)));
  switch (action.type) {
    case 'graph/plot':
      return { ...listing(withPlotted(functions, action.texts)), ...HOME_VIEW };
    case 'graph/add':
      return listing(withAdded(functions));
    case 'graph/edit':
      return changing(() => ({ expression: action.expression.slice(0, LONGEST_TEXT), visible: true }));
    case 'graph/toggle':
      return changing(({ visible }) => ({ visible: !visible }));
    case 'graph/remove':
      return listing(functions.filter(({ slot }) => slot !== action.slot));
    case 'graph/view':
      return { ...graph, ...action.view };
    case 'graph/evaluate':
      return { ...graph, evalSlot: action.slot, evalX: action.text.slice(0, LONGEST_TEXT) };
    default:
      return graph;
  }
}

const isEntry = (f) => SLOTS.includes(f?.slot) && typeof f.expression === 'string' && typeof f.visible === 'boolean';
const isRange = (min, max) => Number.isFinite(min) && Number.isFinite(max) && min < max && Number.isFinite(max - min);

export const isGraphState = (data) =>
  Array.isArray(data?.functions) &&
  data.functions.every(isEntry) &&
  new Set(data.functions.map(({ slot }) => slot)).size === data.functions.length &&
  isRange(data.xMin, data.xMax) &&
  isRange(data.yMin, data.yMax) &&
  typeof data.equalUnits === 'boolean' &&
  typeof data.evalX === 'string' &&
  SLOTS.includes(data.evalSlot);
