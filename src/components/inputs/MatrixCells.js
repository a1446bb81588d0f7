import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { Directed, TOUCH_TARGET, space, useTheme, useWording } from '../ui/index.js';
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

/** One box for each entry. `bad` is the {row, column} to mark, counted from 1, and `invalid` marks the whole grid. */
export function MatrixCells({ name, label, rows, bad, invalid, onChangeCell, onSubmit }) {
  const { colors, fontScale } = useTheme();
  const { text } = useWording();
  const boxes = useRef([]);
  const width = rows[0].length;
  const widths = rows[0].map((_, column) => columnWidth(rows, column, fontScale));
  const height = Math.max(TOUCH_TARGET, (LINE_HEIGHT + space.sm) * fontScale);

  function cell(value, i, j) {
    const index = i * width + j;
    const isLast = index === rows.length * width - 1;
    const isBad = bad?.row === i + 1 && bad.column === j + 1;
    const look = {
      flexBasis: widths[j],
      width: widths[j],
      maxWidth: Math.max(widths[j], WIDEST_SHARE),
      height: height + 1,
      paddingVertical: (height - LINE_HEIGHT * fontScale) / 2 - 1,
    };
    return (
      <MathInput
        key={j}
        ref={(box) => {
          boxes.current[index] = box;
        }}
        testID={`field-${name}-${i + 1}-${j + 1}`}
        label={text(msg('matrix.grid.cell', { name: label, row: i + 1, column: j + 1 }))}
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
        onSubmitEditing={isLast ? () => onSubmit?.() : () => boxes.current[index + 1].focus()}
        onChangeText={(typed) => onChangeCell([i, j], typed)}
        style={[styles.cell, look, isBad && [styles.bad, { backgroundColor: colors.dangerSoft }]]}
      />
    );
  }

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
