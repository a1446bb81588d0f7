import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card } from '../ui/index.js';
import { Field } from './Field.js';
import { ReadAs } from './ReadAs.js';

/** A calculator's fields, the "read as" line and Solve. `reading` is what readInputs gave for `inputs`. */
export function ProblemForm({ calculator, inputs, reading: { values, errors, valid }, onChange, onSolve }) {
  const { t } = useTranslation();
  const problem = useMemo(() => valid && calculator.problem(values), [calculator, values, valid]);
  return (
    <Card>
      {calculator.fields.map((field) => {
        const options = field.optionsFor?.(values);
        if (options?.length < 2) return null;
        const { name } = field;
        return (
          <Field
            key={name}
            field={field}
            options={options}
            text={inputs[name]}
            value={values[name]}
            error={errors[name]}
            onChange={(text) => onChange(field, text)}
            onSubmit={valid ? onSolve : undefined}
          />
        );
      })}
      {problem && <ReadAs content={problem} />}
      <Button testID="solve" look="primary" label={t('ui.calculator.solve')} disabled={!valid} onPress={onSolve} />
    </Card>
  );
}
