import { memo, useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { Directed, TOUCH_TARGET, space, useLatest, useTheme, useWording } from '../ui/index.js';
import { MathInput } from './MathInput.js';

const FONT_SIZE = 16;
const LINE_HEIGHT = 22;
const CHARACTER_WIDTH = 9.2;
const MOST_CHARACTERS = 24;
const WIDEST_SHARE = 88;
const PADDING = 2;

/** A column is as wide as its longest entry, and the grid scrolls sideways where that does not fit. */
function columnWidth(rows, column, fontScale) {
  const length = Math.min(MOST_CHARACTERS, Math.max(...rows.map((row) => row[column].length)));
  return Math.max(TOUCH_TARGET, length * CHARACTER_WIDTH * fontScale + 2 * PADDING + 2);
}

/** `row` and `column` count from 0. */
const Cell = memo(function Cell({ name, label, row, column, value, width, isBad, isLast, invalid, ...handlers }) {
  const { onBox, onChange, onNext, onSubmit } = handlers;
  const { colors, fontScale } = useTheme();
  const { text } = useWording();
  const height = Math.max(TOUCH_TARGET, (LINE_HEIGHT + space.sm) * fontScale);
  const look = {
    flexBasis: width,
    width,
    maxWidth: Math.max(width, WIDEST_SHARE),
    height: height + 1,
    paddingVertical: (height - LINE_HEIGHT * fontScale) / 2 - 1,
  };
  return (
    <MathInput
      ref={(box) => onBox([row, column], box)}
      testID={`field-${name}-${row + 1}-${column + 1}`}
      label={text(msg('matrix.grid.cell', { name: label, row: row + 1, column: column + 1 }))}
      value={value}
      invalid={isBad || invalid}
      // A one-line box would turn the line breaks of a pasted block into spaces.
      multiline
      scrollEnabled={false}
      selectTextOnFocus
      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
      // The web build knows only this older name for it.
      blurOnSubmit
      enterKeyHint={isLast ? 'done' : 'next'}
      onSubmitEditing={() => (isLast ? onSubmit() : onNext([row, column]))}
      onChangeText={(typed) => onChange([row, column], typed)}
      style={[styles.cell, look, isBad && [styles.bad, { backgroundColor: colors.dangerSoft }]]}
    />
  );
});

/** One box for each entry. `bad` is the {row, column} to mark, counted from 1, and `invalid` marks the whole grid. */
export function MatrixCells({ name, label, rows, bad, invalid, onChangeCell, onSubmit }) {
  const { fontScale } = useTheme();
  const boxes = useRef({});
  const width = rows[0].length;
  const widths = rows[0].map((_, column) => columnWidth(rows, column, fontScale));
  // These never change, so a keystroke redraws only its own cell.
  const handlers = {
    onBox: useCallback((place, box) => {
      boxes.current[place] = box;
    }, []),
    onChange: useLatest(onChangeCell),
    onNext: useLatest(([row, column]) => boxes.current[column + 1 < width ? [row, column + 1] : [row + 1, 0]].focus()),
    onSubmit: useLatest(onSubmit),
  };

  const cell = (value, row, column) => (
    <Cell
      key={column}
      {...{ name, label, row, column, value, invalid, ...handlers }}
      width={widths[column]}
      isBad={bad?.row === row + 1 && bad.column === column + 1}
      isLast={row === rows.length - 1 && column === width - 1}
    />
  );

  return (
    <Directed testID={`field-${name}`} role="group" aria-label={label} style={width > 5 && styles.wide}>
      <ScrollView horizontal persistentScrollbar keyboardShouldPersistTaps="always" contentContainerStyle={styles.fill}>
        <View style={[styles.fill, styles.rows]}>
          {rows.map((row, i) => (
            <View key={i} style={styles.row}>
              {row.map((value, j) => cell(value, i, j))}
            </View>
          ))}
        </View>
      </ScrollView>
    </Directed>
  );
}

// Neighbours overlap by a point, to share one border.
const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  // Six cells of 44 need the card's padding on the narrowest phones.
  wide: { marginHorizontal: -space.sm },
  rows: { paddingTop: 1, paddingLeft: 1 },
  row: { flexDirection: 'row' },
  cell: {
    flexGrow: 1,
    minHeight: 0,
    marginTop: -1,
    marginLeft: -1,
    paddingHorizontal: PADDING,
    borderRadius: 0,
    outlineOffset: -2,
    fontSize: FONT_SIZE,
    lineHeight: LINE_HEIGHT,
    textAlign: 'center',
    overflow: 'hidden',
  },
  bad: { borderWidth: 2, zIndex: 1, fontWeight: '700' },
});
