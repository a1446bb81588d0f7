import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { cellsInView, changed, gridFromText, withCellText, withZeros } from '../../utils/calculators/matrixGrid.js';
import { MAX_MATRIX_SIZE } from '../../utils/calculators/matrixText.js';
import { msg } from '../../utils/expr/message.js';
import { AppText, Button, Column, Row, Stepper, space, useTheme, useWording } from '../ui/index.js';
import { MathInput } from './MathInput.js';
import { MatrixCells } from './MatrixCells.js';

const TEXT_HEIGHT = 160;

/** One picker for a square matrix, unless a paste or another calculator has left it oblong. */
function SizePickers({ field, label, grid, onResize }) {
  const { t } = useTranslation();
  const { text } = useWording();
  const pickers =
    field.square && grid.height === grid.width
      ? [{ id: 'size', title: t('matrix.grid.size'), sides: ['height', 'width'] }]
      : [
          { id: 'rows', title: t('matrix.grid.rows'), sides: ['height'] },
          { id: 'columns', title: t('matrix.grid.columns'), sides: ['width'] },
        ];
  return pickers.map(({ id, title, sides }) => (
    <Column key={id} gap={2}>
      <AppText aria-hidden variant="caption">
        {title}
      </AppText>
      <Stepper
        testID={`${id}-${field.name}`}
        label={text(msg('solution.labelled', { label, value: title }))}
        value={grid[sides[0]]}
        min={1}
        max={MAX_MATRIX_SIZE}
        onChange={(size) => onResize(Object.fromEntries(sides.map((side) => [side, size])))}
      />
    </Column>
  ));
}

/** Size pickers and a grid of cells. A paste that is no rectangle stays as text, to be mended or dropped. */
export function MatrixEditor({ field, label, text, error, onChange, onSubmit }) {
  const { t } = useTranslation();
  const { fontScale } = useTheme();
  const wording = useWording();
  const { locale } = wording.format;
  const [edited, setEdited] = useState(() => gridFromText('', locale));
  const [mending, setMending] = useState(false);
  const grid = edited.text === text ? edited : gridFromText(text, locale);

  function show(next) {
    setEdited(next);
    setMending(false);
    onChange(next.text);
  }

  function mend(typed) {
    setMending(true);
    onChange(typed);
  }

  if (mending || !grid) {
    return (
      <Column>
        <MathInput
          testID={`field-${field.name}-text`}
          multiline
          label={label}
          value={text}
          invalid={Boolean(error)}
          onChangeText={mend}
          style={[styles.text, { height: TEXT_HEIGHT * fontScale }]}
        />
        <Button label={t('matrix.grid.back')} onPress={() => show(grid ? changed(grid, grid) : edited)} />
      </Column>
    );
  }

  function changeCell(place, typed) {
    const next = withCellText(grid, place, typed, locale);
    if (next) return show(next);
    setEdited(grid);
    return mend(typed);
  }

  const { params, unfinished } = error?.reason ?? {};
  return (
    <Column>
      <Row>
        <SizePickers field={field} label={label} grid={grid} onResize={(size) => show(changed(grid, size))} />
      </Row>
      <MatrixCells
        name={field.name}
        label={label}
        rows={cellsInView(grid)}
        bad={unfinished ? undefined : params}
        invalid={Boolean(error) && !params?.column}
        onChangeCell={changeCell}
        onSubmit={onSubmit}
      />
      {grid.passedOver.length > 0 && (
        <AppText variant="caption" numberOfLines={3}>
          {wording.text(msg('statistics.input.passedOver', { text: grid.passedOver.join(' · ') }))}
        </AppText>
      )}
      {unfinished && (
        <Button label={t('matrix.grid.zeros')} onPress={() => show(withZeros(grid))} style={styles.zeros} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { textAlignVertical: 'top' },
  zeros: { alignSelf: 'flex-start', marginBottom: space.xs },
});
