import { useMemo, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Canvas } from '../components/graph/Canvas.js';
import { Evaluation } from '../components/graph/Evaluation.js';
import { FunctionList } from '../components/graph/FunctionList.js';
import { useGraph } from '../components/graph/useGraph.js';
import { Summary } from '../components/plot/index.js';
import { CopyShare } from '../components/solution/CopyShare.js';
import { Card, Pane, Screen, space, useTwoPanes, useWording } from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import {
  MAX_FUNCTIONS,
  addFunction,
  editFunction,
  evaluateAt,
  plotExpressions,
  removeFunction,
  resetView,
  setView,
  toggleFunction,
} from '../redux/graph.js';
import { solutionText } from '../utils/notation/solutionText.js';
import { graphAsSolution } from '../utils/solvers/graph/summary.js';

const PLOT_SHARE = 0.47;
const LIKELY_SIZE = { width: 340, height: 280 };

function useActions() {
  const dispatch = useDispatch();
  return useMemo(() => {
    const bound =
      (action) =>
      (...values) =>
        dispatch(action(...values));
    return {
      list: {
        onAdd: bound(addFunction),
        onPick: bound(plotExpressions),
        onEdit: bound(editFunction),
        onToggle: bound(toggleFunction),
        onRemove: bound(removeFunction),
      },
      canvas: { onView: bound(setView), onReset: bound(resetView), onEvaluate: bound(evaluateAt) },
    };
  }, [dispatch]);
}

export function GraphScreen() {
  const wording = useWording();
  const { t } = wording;
  const { height } = useWindowDimensions();
  const twoPanes = useTwoPanes();
  const actions = useActions();
  const [size, setSize] = useState(LIKELY_SIZE);
  const graph = useGraph(useSlice('graph'), size);
  const { rows, curves, summary, evaluation } = graph;

  // The plot stays outside the scrolling pane, so a drag on it never fights the page.
  return (
    <Screen title={t('ui.module.graph')}>
      <View testID="viz-graph" style={twoPanes ? styles.sideBySide : styles.stacked}>
        <Canvas
          graph={graph}
          size={size}
          onResize={setSize}
          style={twoPanes ? styles.besidePane : [styles.abovePane, { height: PLOT_SHARE * height }]}
          {...actions.canvas}
        />
        <Pane style={styles.pane}>
          <FunctionList rows={rows} limit={MAX_FUNCTIONS} {...actions.list} />
          {curves.length > 0 && (
            <>
              <Evaluation curves={curves} evaluation={evaluation} onChange={actions.canvas.onEvaluate} />
              <Card title={t('graph.features.title')}>
                <Summary summary={summary} />
                <CopyShare
                  getText={() => solutionText(graphAsSolution(curves, summary, evaluation.solution), wording)}
                />
              </Card>
            </>
          )}
        </Pane>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stacked: { flex: 1, gap: space.sm },
  sideBySide: { flex: 1, flexDirection: 'row-reverse' },
  // Only the keyboard squeezes the plot. Were it to give way to the maths keys too, buttons would move under a finger.
  abovePane: { flexShrink: 1, marginHorizontal: space.md },
  pane: { flex: 2, minHeight: 130 },
  besidePane: { flex: 3, marginTop: space.xs, marginBottom: space.md, marginEnd: space.md },
});
