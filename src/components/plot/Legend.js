import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { isNode } from '../../utils/expr/written.js';
import { MathLabel, Sentence } from '../math/index.js';
import { AppText, Row, mathSize, memoByValue, space, useTheme } from '../ui/index.js';
import { Shading } from './Region.js';
import { useStroke } from './hooks.js';

/** A sample of a layer's look. `kind` is 'line', 'area' or 'point'; the other props are that layer's own. */
export const Swatch = memoByValue(function Swatch({ kind = 'line', hatch, hollow, opacity, ...look }) {
  const { colors } = useTheme();
  const stroke = useStroke(look);
  const color = stroke.stroke;
  return (
    <Svg aria-hidden width={28} height={16}>
      {kind === 'line' && <Path d="M0 8H28" {...stroke} />}
      {kind === 'area' && <Shading path="M2 0H26V16H2Z" color={color} hatch={hatch} opacity={opacity} />}
      {kind === 'point' && (
        <Circle cx={14} cy={8} r={4} fill={hollow ? colors.surface : color} stroke={color} strokeWidth={2} />
      )}
    </Svg>
  );
});

function Name({ content }) {
  if (typeof content === 'string') return <AppText variant="caption">{content}</AppText>;
  return isNode(content) ? (
    <MathLabel tree={content} size={mathSize.label + 1} />
  ) : (
    <Sentence message={content} variant="caption" />
  );
}

/** `items` is [{content, ...a Swatch's props}], where `content` is a string, a message or a short written tree. */
export const Legend = memoByValue(function Legend({ items }) {
  return (
    <Row style={styles.legend}>
      {items.filter(Boolean).map(({ content, ...look }, i) => (
        <View key={i} style={styles.item}>
          <Swatch {...look} />
          <View style={styles.name}>
            <Name content={content} />
          </View>
        </View>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({
  legend: { columnGap: space.md, rowGap: space.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  name: { flexShrink: 1, overflow: 'hidden' },
});
