import { ScrollView, StyleSheet, View } from 'react-native';
import { isNode } from '../../utils/expr/written.js';
import { MathLabel, Sentence } from '../math/index.js';
import { Directed, space, useTheme, useWording } from '../ui/index.js';

const CELL_SIZE = 15;
const ROW_HEIGHT = 36;

/** Laid out a column at a time, so each is as wide as its widest cell. A screen reader hears it a row at a time. */
export function StepTable({ table: { head, rows } }) {
  const { colors, fontScale } = useTheme();
  const { spoken } = useWording();
  const label = rows.map((row) => row.map((cell, i) => `${spoken(head[i])}: ${spoken(cell)}`).join(', ')).join('. ');
  const cellStyle = (row) => [
    styles.cell,
    { height: ROW_HEIGHT * fontScale, borderColor: colors.border },
    row === 0 && { backgroundColor: colors.sunken },
  ];
  return (
    <Directed>
      <ScrollView horizontal persistentScrollbar accessible role="img" aria-label={label} tabIndex={0}>
        {head.map((_, column) => (
          <View key={column}>
            {[head, ...rows].map(({ [column]: cell }, row) => (
              <View key={row} style={cellStyle(row)}>
                {isNode(cell) ? (
                  <MathLabel tree={cell} size={CELL_SIZE} />
                ) : (
                  <Sentence message={cell} variant="caption" tone="text" numberOfLines={1} />
                )}
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
    </Directed>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.sm, borderBottomWidth: 1 },
});
