import { useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import * as W from '../../utils/expr/written.js';
import { MathLabel } from '../math/index.js';
import { AppText, Column, Directed, Row, mathSize, space, useTheme, useWording } from '../ui/index.js';
import { STRONGEST_TINT, hueOf, markStyle } from './HeatmapCell.js';

const ZERO = W.num(0);
const BAR_HEIGHT = 12;
const MARK_KEYS = { pivot: 'matrix.heatmap.pivot', marked: 'matrix.heatmap.marked', source: 'matrix.heatmap.source' };

/** The colour scale from −`limit` to `limit`, and a key to the `marks` in use. */
export function HeatmapLegend({ limit, marks }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const id = useId().replace(/\W/g, '');
  const ticks = useMemo(() => [W.neg(limit), ZERO, limit], [limit]);
  const stops = [
    [0, -1, STRONGEST_TINT],
    [0.5, -1, 0],
    [0.5, 1, 0],
    [1, 1, STRONGEST_TINT],
  ];
  return (
    <Column aria-hidden>
      <Directed style={styles.scale}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={id} x1="0" y1="0" x2="1" y2="0">
              {stops.map(([offset, sign, opacity], i) => (
                <Stop key={i} offset={offset} stopColor={hueOf(colors, sign)} stopOpacity={opacity} />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} fill={`url(#${id})`} stroke={colors.border} />
        </Svg>
        <View style={styles.ticks}>
          {ticks.map((tree, i) => (
            <MathLabel key={i} tree={tree} size={mathSize.label} color={colors.text} style={TICK_STYLES[i]} />
          ))}
        </View>
      </Directed>
      <Row style={styles.key}>
        {marks.map((mark) => (
          <View key={mark} style={styles.item}>
            <View style={[styles.swatch, markStyle(colors, mark)]} />
            <AppText variant="caption" style={styles.name}>
              {t(MARK_KEYS[mark])}
            </AppText>
          </View>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  scale: { gap: space.xs },
  ticks: { flexDirection: 'row', alignItems: 'flex-end' },
  first: { flex: 1, alignItems: 'flex-start' },
  last: { flex: 1, alignItems: 'flex-end' },
  key: { columnGap: space.md, rowGap: space.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 16, height: 16 },
  name: { flexShrink: 1 },
});
const TICK_STYLES = [styles.first, undefined, styles.last];
