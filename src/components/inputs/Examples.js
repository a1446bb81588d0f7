import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { readInputs } from '../../utils/calculators/run.js';
import { Content } from '../math/index.js';
import { AppText, Column, Touchable, mathSize, radius, space, useTheme, useWording } from '../ui/index.js';

/** Problems to tap. They are written in English notation, whatever the language. */
export function Examples({ calculator, onPick }) {
  const { colors } = useTheme();
  const { t, spoken } = useWording();
  const examples = useMemo(
    () =>
      calculator.examples.map((inputs) => ({
        inputs,
        problem: calculator.problem(readInputs(calculator, inputs, 'en').values),
      })),
    [calculator],
  );
  return (
    <Column>
      <AppText variant="label" tone="muted">
        {t('ui.calculator.examples')}
      </AppText>
      {examples.map(({ inputs, problem }, i) => (
        <Touchable
          key={i}
          testID="example"
          label={spoken(problem)}
          onPress={() => onPick(inputs)}
          style={[styles.example, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <Content content={problem} size={mathSize.small} />
        </Touchable>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  example: { paddingHorizontal: space.md, paddingVertical: 10, borderRadius: radius.control, borderWidth: 1 },
});
