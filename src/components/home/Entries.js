import { StyleSheet, View } from 'react-native';
import { AppText, Card, Touchable, space } from '../ui/index.js';
import { Emblem } from './Emblem.js';

/** A module in Home's grid. `star` is its favorite toggle. */
export function ModuleTile({ module, title, star, onPress, style }) {
  return (
    <Card style={[styles.tile, style]}>
      <Touchable testID="module" label={title} onPress={onPress}>
        <Emblem module={module} />
        <AppText variant="label" tone="ink" style={styles.tileTitle}>
          {title}
        </AppText>
      </Touchable>
      <View style={styles.tileStar}>{star}</View>
    </Card>
  );
}

/** A calculator or a session in a list. `maths` is a line of plain-text maths. */
export function EntryRow({ module, title, caption, maths, star, onPress, testID }) {
  return (
    <Card style={styles.row}>
      <Touchable
        testID={testID}
        label={[title, caption, maths].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.rowButton}
      >
        <Emblem module={module} small />
        <View style={styles.rowText}>
          <AppText variant="label" tone="ink">
            {title}
          </AppText>
          {caption && <AppText variant="caption">{caption}</AppText>}
          {maths && (
            <AppText variant="caption" numberOfLines={2}>
              {`\u2066${maths}\u2069`}
            </AppText>
          )}
        </View>
      </Touchable>
      {star}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { padding: 0, gap: 0, overflow: 'hidden' },
  tileTitle: { padding: 12, fontSize: 15 },
  tileStar: { position: 'absolute', top: -space.xs, end: -space.xs },
  row: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  rowButton: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, padding: space.sm },
  rowText: { flex: 1 },
});
