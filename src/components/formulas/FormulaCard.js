import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { findCalculator } from '../../utils/calculators/registry.js';
import { msg } from '../../utils/expr/message.js';
import { MathView } from '../math/index.js';
import { useSharing } from '../solution/CopyShare.js';
import { AppText, Button, Card, IconButton, Row, space, useWording } from '../ui/index.js';

export const FormulaCard = memo(function FormulaCard({ formula, bookmarked, onBookmark, onOpen }) {
  const { t, text } = useWording();
  const { copy } = useSharing();
  const { id, nameKey, build, variables, calculatorKey } = formula;
  const tree = useMemo(() => build(), [build]);
  const about = (key, titleKey = nameKey) => text(msg(key, { name: msg(titleKey) }));
  return (
    <Card testID="formula" style={styles.card}>
      <View style={styles.top}>
        <AppText variant="heading" style={styles.name}>
          {t(nameKey)}
        </AppText>
        <IconButton icon="copy-outline" tone="muted" label={about('formulas.copy')} onPress={() => copy(text(tree))} />
        <IconButton
          role="checkbox"
          aria-checked={bookmarked}
          icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
          tone={bookmarked ? 'accent' : 'muted'}
          label={about('formulas.bookmark')}
          onPress={() => onBookmark(id)}
        />
      </View>
      <MathView tree={tree} />
      <View>
        {variables.map(({ symbol, meaningKey }) => (
          <AppText key={symbol} variant="caption">
            {text(msg('solution.labelled', { label: `\u2066${symbol}\u2069`, value: msg(meaningKey) }))}
          </AppText>
        ))}
      </View>
      {calculatorKey && (
        <Row>
          <Button
            icon="calculator-outline"
            label={about('formulas.open', findCalculator(calculatorKey).titleKey)}
            onPress={() => onOpen(calculatorKey)}
          />
        </Row>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: space.sm, gap: space.sm },
  top: { flexDirection: 'row', alignItems: 'center', marginEnd: -space.sm },
  name: { flex: 1, fontSize: 18, lineHeight: 24 },
});
