export const initialGraph = { functions: [], xMin: -10, xMax: 10, yMin: -10, yMax: 10 };

/** Shows these expressions on the Graph tab, keeping the student's own where there is room. */
export const plotExpressions = (texts) => ({ type: 'graph/plot', texts });

export const graphReducer = (graph) => graph;

export const isGraphState = (data) => Array.isArray(data?.functions);
