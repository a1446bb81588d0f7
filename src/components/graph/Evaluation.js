import { Fragment, memo, useState } from 'react';
import { View } from 'react-native';
import * as W from '../../utils/expr/written.js';
import { remarksOn } from '../../utils/notation/solutionText.js';
import { FieldError } from '../inputs/FieldError.js';
import { TextEditor } from '../inputs/TextEditor.js';
import { Content, MathLabel, Sentence } from '../math/index.js';
import { Swatch } from '../plot/index.js';
import { Step } from '../solution/Step.js';
import { AppText, Button, Card, Chips, Column, useWording } from '../ui/index.js';
import { X_FIELD } from './useGraph.js';

const FIELD = { ...X_FIELD, symbol: W.sym('x') };

const optionFor = ({ slot, name }) => ({
  value: slot,
  label: name.name,
  children: (
    <>
      <Swatch series={slot} />
      <MathLabel tree={name} />
    </>
  ),
});

function Outcome({ solution }) {
  const { t } = useWording();
  const [open, setOpen] = useState(false);
  const { results, steps } = solution;
  return (
    <>
      <Column testID="result">
        {[...results, ...remarksOn(solution).map((text) => ({ text }))].map(({ label, math, text }, i) => (
          <Fragment key={i}>
            {label && <Sentence message={label} variant="label" tone="muted" />}
            <Content content={math ?? text} />
          </Fragment>
        ))}
      </Column>
      {steps.length > 0 && (
        <Button
          look="quiet"
          aria-expanded={open}
          label={t(open ? 'ui.calculator.hideWorking' : 'ui.calculator.showWorking')}
          onPress={() => setOpen(!open)}
        />
      )}
      {open && (
        <View>
          {steps.map((step, i) => (
            <Step key={i} step={step} number={i + 1} />
          ))}
        </View>
      )}
    </>
  );
}

/** "Evaluate at x": the value, the slope and the tangent of one of `curves`. Calls `onChange(slot, text)`. */
export const Evaluation = memo(function Evaluation({ curves, evaluation: { curve, text, error, solution }, onChange }) {
  const { t } = useWording();
  const title = t('graph.evaluate.title');
  return (
    <Card title={title}>
      {curves.length > 1 && (
        <Chips
          label={t('graph.function')}
          options={curves.map(optionFor)}
          value={curve.slot}
          onChange={(slot) => onChange(slot, text)}
        />
      )}
      <TextEditor
        field={FIELD}
        label={title}
        text={text}
        error={error}
        onChange={(typed) => onChange(curve.slot, typed)}
      />
      {error && <FieldError error={error} text={text} />}
      {!error && !solution && <AppText variant="caption">{t('graph.tab.evaluateHint')}</AppText>}
      {solution && <Outcome solution={solution} />}
    </Card>
  );
});
