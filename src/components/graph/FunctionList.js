import { useState } from 'react';
import { parse } from '../../utils/expr/parse.js';
import { msg } from '../../utils/expr/message.js';
import { MathLabel } from '../math/index.js';
import { AppText, Button, Card, Chip, Row, useWording } from '../ui/index.js';
import { FunctionRow } from './FunctionRow.js';

const EXAMPLES = ['x^2 - 2x - 3', '3sin(x)', '1/x', 'e^x', '√(25 - x^2)'].map((text) => ({
  text,
  tree: parse(text).tree,
}));

/** The functions, up to `limit` of them, with examples to tap while there are none. */
export function FunctionList({ rows, limit, onAdd, onPick, ...rowProps }) {
  const { t, text, spoken } = useWording();
  const [added, setAdded] = useState(false);
  const isEmpty = rows.every(({ expression }) => expression === '');

  function add() {
    setAdded(true);
    onAdd();
  }

  return (
    <Card>
      {isEmpty && <AppText>{t('graph.tab.empty')}</AppText>}
      {rows.map((row) => (
        <FunctionRow key={row.slot} row={row} autoFocus={added && row.expression === ''} {...rowProps} />
      ))}
      {isEmpty ? (
        <Row role="group" aria-label={t('ui.calculator.examples')}>
          {EXAMPLES.map(({ text: typed, tree }) => (
            <Chip key={typed} testID="example" role="button" label={spoken(tree)} onPress={() => onPick([typed])}>
              <MathLabel tree={tree} />
            </Chip>
          ))}
        </Row>
      ) : rows.length < limit ? (
        <Button testID="add-function" icon="add" label={t('graph.tab.add')} onPress={add} />
      ) : (
        <AppText variant="caption">{text(msg('graph.tab.full', { limit }))}</AppText>
      )}
    </Card>
  );
}
