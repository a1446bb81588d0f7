import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Touchable, radius, space, useTheme } from '../components/ui/index.js';

/** Our own, since the stock labels fail contrast checks and clip Arabic. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {state.routes.map(({ key, name }, i) => {
        const { title, icon } = descriptors[key].options;
        const selected = i === state.index;
        const tone = selected ? 'accent' : 'muted';
        return (
          <Touchable
            key={key}
            role="tab"
            label={title}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && { backgroundColor: colors.accentSoft }]}>
              <Icon name={selected ? icon : `${icon}-outline`} tone={tone} />
            </View>
            <AppText variant="caption" tone={tone} maxFontSizeMultiplier={1.3} style={styles.label}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', borderTopWidth: 1 },
  tab: { flexGrow: 1, flexShrink: 1, flexBasis: 'auto', maxWidth: 160, alignItems: 'center', paddingVertical: 6 },
  pill: { paddingHorizontal: space.md, paddingVertical: 2, borderRadius: radius.pill },
  label: { fontSize: 12, textAlign: 'center' },
});
