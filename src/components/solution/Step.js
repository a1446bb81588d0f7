import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { msg } from '../../utils/expr/message.js';
import { changedPaths } from '../../utils/steps/changed.js';
import { MathView, Sentence } from '../math/index.js';
import { AppText, Column, Icon, Touchable, mathSize, space, useTheme, useWording } from '../ui/index.js';
import { StepTable } from './StepTable.js';

function Working({ steps }) {
  const { t } = useWording();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);
  const label = t(open ? 'ui.calculator.hideWorking' : 'ui.calculator.showWorking');
  return (
    <View>
      <Touchable
        testID="working"
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.toggle}
      >
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" size={16} />
        <AppText variant="label" tone="accent" style={styles.toggleText}>
          {label}
        </AppText>
      </Touchable>
      {open && (
        <Column gap={space.md} style={[styles.working, { borderColor: colors.border }]}>
          {steps.map((step, i) => (
            <StepBody key={i} testID="substep" step={step} size={mathSize.small + 1} />
          ))}
        </Column>
      )}
    </View>
  );
}

function StepBody({ step, size, ...props }) {
  const sentence = useMemo(() => msg(step.rule, step.params), [step]);
  const marks = useMemo(() => changedPaths(step), [step]);
  return (
    <Column {...props}>
      <Sentence message={sentence} />
      {step.table && <StepTable table={step.table} />}
      {step.after && <MathView tree={step.after} marks={marks} size={size} />}
      {step.substeps?.length > 0 && <Working steps={step.substeps} />}
    </Column>
  );
}

/** A numbered step, hanging from the margin rule. */
export const Step = memo(function Step({ step, number }) {
  const { colors, fontScale } = useTheme();
  const badge = { minWidth: 24 * fontScale, borderRadius: 12 * fontScale, backgroundColor: colors.accentSoft };
  return (
    <View testID="step" style={styles.step}>
      <View style={styles.margin}>
        <View style={badge}>
          <AppText variant="label" tone="accent" style={styles.number}>
            {number}
          </AppText>
        </View>
        <View style={[styles.rule, { backgroundColor: colors.border }]} />
      </View>
      <StepBody step={step} style={[styles.body, !step.substeps?.length && styles.spaced]} />
    </View>
  );
});

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10 },
  margin: { alignItems: 'center' },
  number: { textAlign: 'center', lineHeight: 24, fontSize: 13 },
  rule: { flex: 1, width: 2, marginVertical: space.xs },
  body: { flex: 1, paddingBottom: space.xs },
  spaced: { paddingBottom: 20 },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    marginTop: -space.sm,
    maxWidth: '100%',
  },
  toggleText: { flexShrink: 1 },
  working: { borderStartWidth: 2, paddingStart: 10, marginBottom: space.md },
});
