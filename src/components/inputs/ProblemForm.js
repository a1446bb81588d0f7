import { useMemo } from 'react';
import { Button, Card, memoByValue, useWording } from '../ui/index.js';
import { Field } from './Field.js';
import { ReadAs } from './ReadAs.js';

// Only these editors show what was read. The others are spared a value that is read afresh at each keystroke.
const SHOWING_VALUE = ['choice', 'list'];

const FormField = memoByValue(function FormField({ onChange, ...props }) {
  return <Field {...props} onChange={(text) => onChange(props.field, text)} />;
});

/**
 * A calculator's fields, the "read as" line and Solve. `reading` is what readInputs gave for `inputs`.
 * Keep `onChange(field, text)` and `onSolve` stable, and a keystroke redraws only its own field.
 */
export function ProblemForm({ calculator, inputs, reading: { values, errors, valid }, onChange, onSolve }) {
  const { t } = useWording();
  const problem = useMemo(() => valid && calculator.problem(values), [calculator, values, valid]);
  return (
    <Card>
      {calculator.fields.map((field) => {
        const options = field.optionsFor?.(values);
        if (options?.length < 2) return null;
        const { name, kind } = field;
        return (
          <FormField
            key={name}
            field={field}
            options={options}
            text={inputs[name]}
            value={SHOWING_VALUE.includes(kind) ? values[name] : undefined}
            error={errors[name]}
            onChange={onChange}
            onSubmit={valid ? onSolve : undefined}
          />
        );
      })}
      {problem && <ReadAs content={problem} />}
      <Button testID="solve" look="primary" label={t('ui.calculator.solve')} disabled={!valid} onPress={onSolve} />
    </Card>
  );
}
