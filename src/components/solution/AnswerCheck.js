import { memo, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { judgeAttempt, readAttempt } from '../../utils/calculators/answerChecks.js';
import { announce } from '../../utils/platform/announce.js';
import { Field } from '../inputs/Field.js';
import { ReadAs } from '../inputs/ReadAs.js';
import { MathView, Sentence } from '../math/index.js';
import { AppText, Button, Card, Chip, Column, Icon, Row, Touchable, mathSize, space, useWording } from '../ui/index.js';

const LOOKS = {
  correct: { icon: 'checkmark-circle', tone: 'success' },
  incorrect: { icon: 'close-circle', tone: 'danger' },
  unknown: { icon: 'help-circle', tone: 'muted' },
};

function Verdict({ verdict, reason, evidence }) {
  const { t } = useWording();
  const { icon, tone } = LOOKS[verdict];
  return (
    <Column testID="verdict">
      <Row>
        <Icon name={icon} tone={tone} />
        <AppText variant="label" tone={tone}>
          {t(`attempt.verdict.${verdict}`)}
        </AppText>
      </Row>
      {reason && <Sentence message={reason} />}
      {evidence && <MathView tree={evidence} size={mathSize.small} />}
    </Column>
  );
}

function AttemptForm({ calculator, values, text, setText }) {
  const { t, format, spoken } = useWording();
  const [judged, setJudged] = useState();
  const { answerCheck } = calculator;
  // A statement may also be typed out in the student's language.
  const meant =
    answerCheck.statements.find(({ labelKey }) => t(labelKey).toLowerCase() === text.trim().toLowerCase())?.sign ??
    text;
  const { attempt, error } = useMemo(
    () => readAttempt(calculator, values, meant, format.locale),
    [calculator, values, meant, format],
  );

  function check() {
    const outcome = judgeAttempt(calculator, values, attempt);
    setJudged({ attempt, outcome });
    announce(`${t(`attempt.verdict.${outcome.verdict}`)}. ${spoken(outcome.reason ?? '')}`);
  }

  return (
    <Column gap={12} style={styles.form}>
      <Field field={answerCheck} text={text} error={error} onChange={setText} onSubmit={attempt && check} />
      {answerCheck.statements.length > 0 && (
        <Row>
          {answerCheck.statements.map(({ sign, labelKey }) => (
            <Chip
              key={sign}
              role="button"
              label={t(labelKey)}
              selected={meant === sign}
              onPress={() => setText(t(labelKey))}
            />
          ))}
        </Row>
      )}
      {attempt && !attempt.statement && <ReadAs content={attempt.shown} testID="attempt-read-as" />}
      <Button testID="check" label={t('attempt.check')} disabled={!attempt} onPress={check} />
      {attempt && judged?.attempt === attempt && <Verdict {...judged.outcome} />}
    </Column>
  );
}

const Toggle = memo(function Toggle({ open, onChange }) {
  const { t } = useWording();
  return (
    <Touchable
      testID="check-my-answer"
      label={t('attempt.title')}
      aria-expanded={open}
      onPress={() => onChange(!open)}
      style={styles.toggle}
    >
      <AppText variant="label" tone="accent" style={styles.title}>
        {t('attempt.title')}
      </AppText>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="accent" size={18} />
    </Touchable>
  );
});

/** Judges the student's own answer without showing the solution. `values` is undefined while the problem is invalid. */
export function AnswerCheck({ calculator, values }) {
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  if (!values) return null;
  return (
    <Card style={styles.card}>
      <Toggle open={open} onChange={setOpen} />
      {open && <AttemptForm calculator={calculator} values={values} text={text} setText={setText} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, gap: 0 },
  toggle: { flexDirection: 'row', alignItems: 'center', minHeight: 48 },
  title: { flex: 1 },
  form: { paddingBottom: space.md },
});
