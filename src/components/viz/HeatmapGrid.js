import { useState } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { UNITS_PER_EM, rememberingTypesetter } from '../../utils/notation/typeset/index.js';
import { Directed, TOUCH_TARGET, space, useTheme, useWording } from '../ui/index.js';
import { HeatmapCell, tintOf } from './HeatmapCell.js';

const SMALLEST_EM = 12;
const PADDING = 4;
const MAIN_CELLS = { smallest: TOUCH_TARGET, roomiest: 72, largestEm: 18 };
const OPERAND_CELLS = { smallest: 30, roomiest: 40, largestEm: 16 };
const HALF_GAP = 10;
const ARROWS = { ArrowUp: [-1, 0], ArrowDown: [1, 0], ArrowLeft: [0, -1], ArrowRight: [0, 1] };

// Entries mostly stay from one step to the next, so each is typeset once.
const drawingOf = rememberingTypesetter();

/** The halves of [A | I] sit side by side where they fit, and else one above the other. Numbers shrink, then scroll. */
function layOut({ rows, split }, format, { room, smallest, roomiest, largestEm, fontScale }) {
  const entries = rows.flat().flatMap(({ tree }) => (tree ? [drawingOf(tree, format)] : []));
  const widest = Math.max(1, ...entries.map(({ width }) => width)) / UNITS_PER_EM;
  const tallest = Math.max(0, ...entries.map(({ height, depth }) => height + depth)) / UNITS_PER_EM;
  const needed = (em) => Math.max(smallest, Math.ceil(widest * em * fontScale) + 2 * PADDING);
  const count = rows[0].length;
  const stacked = Boolean(split) && count * smallest + HALF_GAP > room;
  const share = Math.floor(stacked || !split ? room / (split ?? count) : (room - HALF_GAP) / count);
  const width = Math.max(needed(SMALLEST_EM), Math.min(share, Math.max(roomiest, needed(largestEm) + 2 * PADDING)));
  const em = Math.min(largestEm * fontScale, Math.floor((width - 2 * PADDING) / widest));
  return { stacked, width, em, height: Math.max(smallest + PADDING, Math.ceil(tallest * em) + 3 * PADDING) };
}

/** One matrix of `heatmapModel`, in at most `room` across. With `onPick`, its entries can be tapped or reached by arrow keys. */
export function HeatmapGrid({ panel, room, chosen, onPick }) {
  const { colors, fontScale } = useTheme();
  const { format } = useWording();
  const { stacked, ...size } = layOut(panel, format, { ...(onPick ? MAIN_CELLS : OPERAND_CELLS), room, fontScale });
  const { rows, split } = panel;
  const halves = split ? [[0, split], [split]] : [[0]];
  const [reached, setReached] = useState();
  const tabStop = chosen ?? [0, 0];

  function onKeyDown(event) {
    const [down, across] = ARROWS[event.key] ?? [];
    const next = rows[tabStop[0] + down]?.[tabStop[1] + across];
    if (!next?.tree) return;
    event.preventDefault();
    setReached(next.place.join());
    onPick(next.place);
  }

  function onBlur({ currentTarget, relatedTarget }) {
    if (!currentTarget.contains(relatedTarget)) setReached(undefined);
  }

  const cell = (entry) => {
    const [row, column] = entry.place;
    return (
      <HeatmapCell
        key={column}
        {...{ row, column, onPick, ...size }}
        tree={entry.tree}
        drawing={entry.tree && drawingOf(entry.tree, format)}
        tint={tintOf(colors, entry.level)}
        marks={['marked', 'source', 'pivot', 'chosen'].filter((mark) => entry[mark]).join(' ') || undefined}
        faded={entry.faded}
        focused={Boolean(entry.chosen) && reached === entry.place.join()}
        tabbable={row === tabStop[0] && column === tabStop[1]}
      />
    );
  };

  return (
    <Directed style={{ maxWidth: room }} {...(Platform.OS === 'web' && onPick && { onKeyDown, onBlur })}>
      <ScrollView
        horizontal
        persistentScrollbar
        tabIndex={onPick || size.width * rows[0].length <= room ? undefined : 0}
      >
        <View style={[styles.halves, !stacked && styles.row]}>
          {halves.map((range, half) => (
            <View key={half}>
              {rows.map((row, i) => (
                <View key={i} style={styles.row}>
                  {row.slice(...range).map(cell)}
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Directed>
  );
}

const styles = StyleSheet.create({
  halves: { gap: HALF_GAP, paddingBottom: space.xs },
  row: { flexDirection: 'row' },
});
