import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { cellsInView, changed, gridFromText, withCellText, withZeros } from '../../utils/calculators/matrixGrid.js';
import { MAX_MATRIX_SIZE } from '../../utils/calculators/matrixText.js';
import { msg } from '../../utils/expr/message.js';
import { AppText, Button, Column, Row, Stepper, space, useLatest, useTheme, useWording } from '../ui/index.js';
import { MathInput } from './MathInput.js';
import { MatrixCells } from './MatrixCells.js';

const TEXT_HEIGHT = 160;

/** One picker for a square matrix, unless a paste or another calculator has left it oblong. */
const SizePickers = memo(function SizePickers({ field, label, onResize, ...size }) {
  const { t, text } = useWording();
  const pickers =
    field.square && size.height === size.width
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
        value={size[sides[0]]}
        min={1}
        max={MAX_MATRIX_SIZE}
        onChange={(length) => onResize(Object.fromEntries(sides.map((side) => [side, length])))}
      />
    </Column>
  ));
});

/** Size pickers and a grid of cells. A paste that is no rectangle stays as text, to be mended or dropped. */
export function MatrixEditor({ field, label, text, error, onChange, onSubmit }) {
  const { fontScale } = useTheme();
  const wording = useWording();
  const { t } = wording;
  const { locale } = wording.format;
  const [edited, setEdited] = useState(() => gridFromText('', locale));
  const [mending, setMending] = useState(false);
  const grid = edited.text === text ? edited : gridFromText(text, locale);

  function show(next) {
    setEdited(next);
    setMending(false);
    onChange(next.text);
  }

  const resize = useLatest((size) => show(changed(grid, size)));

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
        <SizePickers field={field} label={label} height={grid.height} width={grid.width} onResize={resize} />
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
