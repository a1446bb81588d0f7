import { memo, useEffect, useMemo, useRef } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { MathSvg } from '../math/index.js';
import { TOUCH_TARGET, useTheme, useWording } from '../ui/index.js';

// Any stronger and the numbers would lose their contrast.
export const STRONGEST_TINT = 0.46;

/** Orange below zero and blue above, a pair that stays apart under every common colour blindness. */
export const hueOf = (colors, sign) => colors.curves[sign < 0 ? 1 : 0];

export function tintOf(colors, level) {
  const alpha = Math.round(255 * STRONGEST_TINT * Math.abs(level));
  return hueOf(colors, level) + alpha.toString(16).padStart(2, '0');
}

/** Each mark differs in shape as well as in colour. */
export const markStyle = (colors, mark) =>
  ({
    marked: { borderColor: colors.accent, borderWidth: 2 },
    source: { borderColor: colors.ink, borderWidth: 2, borderStyle: 'dashed' },
    pivot: { borderColor: colors.ink, borderWidth: 2, borderRadius: TOUCH_TARGET / 2 },
    chosen: { borderColor: colors.ink, borderWidth: 3 },
  })[mark];

/** `marks` names its marks, parted by spaces. With `onPick` it is a button, which takes the focus when `focused` turns true. */
export const HeatmapCell = memo(function HeatmapCell({
  row,
  column,
  tree,
  drawing,
  em,
  width,
  height,
  tint,
  marks,
  faded,
  tabbable,
  focused,
  onPick,
}) {
  const { colors } = useTheme();
  const { spoken } = useWording();
  const label = useMemo(
    () => tree && spoken(msg('matrix.heatmap.entry', { row: row + 1, column: column + 1, value: tree })),
    [spoken, row, column, tree],
  );
  const button = useRef(undefined);
  useEffect(() => {
    if (focused) button.current.focus();
  }, [focused]);
  const style = [styles.cell, { width, height, borderColor: colors.border, backgroundColor: faded ? undefined : tint }];
  const content = (
    <>
      {marks && marks.split(' ').map((mark) => <View key={mark} style={[styles.mark, markStyle(colors, mark)]} />)}
      {drawing && <MathSvg drawing={drawing} size={em} color={faded ? colors.muted : colors.ink} />}
    </>
  );
  if (!tree) return <View style={[style, { backgroundColor: colors.sunken }]} />;
  if (!onPick)
    return (
      <View accessible role="img" aria-label={label} testID={marks ? 'heatmap-source' : undefined} style={style}>
        {content}
      </View>
    );
  return (
    <Pressable
      ref={button}
      role="button"
      aria-label={label}
      testID={`heatmap-${row + 1}-${column + 1}`}
      tabIndex={tabbable ? 0 : -1}
      onPress={() => onPick([row, column])}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
});

const styles = StyleSheet.create({
  cell: { alignItems: 'center', justifyContent: 'center', borderWidth: 0.5, outlineOffset: -2 },
  mark: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  pressed: { opacity: 0.6 },
});
