import { ChoiceEditor } from './ChoiceEditor.js';
import { ListEditor } from './ListEditor.js';
import { MatrixEditor } from './MatrixEditor.js';
import { TextEditor } from './TextEditor.js';

/** By a field's kind. Each takes {field, label, text, value, error, onChange, onSubmit}; Field adds the label, guide and message. */
export const EDITORS = {
  number: TextEditor,
  expression: TextEditor,
  choice: ChoiceEditor,
  list: ListEditor,
  matrix: MatrixEditor,
};
