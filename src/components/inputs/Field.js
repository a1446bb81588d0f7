import { useMemo } from 'react';
import { msg } from '../../utils/expr/message.js';
import { Sentence } from '../math/index.js';
import { AppText, Column, space, useWording } from '../ui/index.js';
import { FieldError } from './FieldError.js';
import { EDITORS } from './editors.js';

/** A labelled editor with its range guide. An untouched field shows only the guide, not an error. */
export function Field({ field, text = '', error, ...editorProps }) {
  const wording = useWording();
  const name = msg(field.labelKey, field.labelParams);
  const label = wording.text(
    field.optional && !field.hideOptional ? msg('ui.calculator.optional', { label: name }) : name,
  );
  const guide = useMemo(() => field.guideKey && msg(field.guideKey, field.guideParams), [field]);
  const shownError = error?.blank ? undefined : error;
  const Editor = EDITORS[field.kind];
  return (
    <Column gap={space.xs}>
      <AppText variant="label">{label}</AppText>
      <Editor field={field} label={label} text={text} error={shownError} {...editorProps} />
      {guide && <Sentence testID={`guide-${field.name}`} variant="caption" message={guide} />}
      {shownError && <FieldError error={shownError} text={field.kind === 'matrix' ? '' : text} />}
    </Column>
  );
}
