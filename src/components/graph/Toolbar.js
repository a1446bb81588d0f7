import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directed, IconButton, space, useTheme, useWording } from '../ui/index.js';

const ZOOM = 2;

/** Steps through the marked points, and zooms. `onStep` and `onFit` are left out where there is nothing to act on. */
export const Toolbar = memo(function Toolbar({ onStep, onJump, onFit, onReset }) {
  const { t } = useWording();
  const { colors } = useTheme();
  return (
    <Directed style={[styles.bar, { borderColor: colors.border }]}>
      <IconButton icon="chevron-back" label={t('graph.tab.previous')} disabled={!onStep} onPress={() => onStep(-1)} />
      <View style={[styles.dot, { backgroundColor: onStep ? colors.axis : colors.border }]} />
      <IconButton icon="chevron-forward" label={t('graph.tab.next')} disabled={!onStep} onPress={() => onStep(1)} />
      <View style={styles.gap} />
      <IconButton icon="remove" label={t('graph.tab.zoomOut')} onPress={() => onJump({ zoom: 1 / ZOOM })} />
      <IconButton icon="add" label={t('graph.tab.zoomIn')} onPress={() => onJump({ zoom: ZOOM })} />
      <IconButton icon="scan-outline" label={t('graph.tab.fit')} disabled={!onFit} onPress={onFit} />
      <IconButton icon="refresh-outline" label={t('graph.tab.reset')} onPress={() => onReset()} />
    </Directed>
  );
});

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs, borderTopWidth: 1 },
  dot: { width: 8, height: 8, borderRadius: 4 },
  gap: { flex: 1 },
});
