import { remarksOn, solutionText } from '../../utils/notation/solutionText.js';
import { MathView, Sentence } from '../math/index.js';
import { Button, Card, Column, mathSize, space, useTheme, useWording } from '../ui/index.js';
import { CopyShare } from './CopyShare.js';

export function Result({ solution, onOffer }) {
  const { colors } = useTheme();
  const wording = useWording();
  const { t } = wording;
  const { results, offer, status } = solution;
  return (
    <Card title={t('solution.result')} style={status === 'ok' && { borderColor: colors.accent, borderWidth: 1.5 }}>
      <Column gap={12} testID="result">
        {results.map(({ label, math, text }, i) => (
          <Column key={i} gap={space.xs}>
            {label && <Sentence message={label} variant="label" tone="muted" />}
            {math && <MathView tree={math} size={i === 0 ? mathSize.result : mathSize.line} />}
            {text && <Sentence message={text} tone="ink" />}
          </Column>
        ))}
        {remarksOn(solution).map((remark, i) => (
          <Sentence key={i} message={remark} variant="caption" />
        ))}
      </Column>
      {offer && (
        <Button testID="offer" look="primary" label={wording.text(offer.label)} onPress={() => onOffer(offer)} />
      )}
      <CopyShare getText={() => solutionText(solution, wording)} />
    </Card>
  );
}
