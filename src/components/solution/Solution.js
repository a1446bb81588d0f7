import { memo, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce } from '../../utils/platform/announce.js';
import { Content, MathView, Sentence } from '../math/index.js';
import { AppText, Card, Column, ErrorBoundary, space, useWording } from '../ui/index.js';
import { PICTURES } from '../viz/index.js';
import { Result } from './Result.js';
import { Steps } from './Steps.js';

/**
 * The method, then the steps, then the result. `showAll` skips the revealing; `outdated` says that the inputs have been
 * edited since, so the problem is restated. Give it a new key for each new solution.
 */
export const Solution = memo(function Solution({ solution, showAll, outdated, keepInView, onSolve, onOffer }) {
  const { t } = useTranslation();
  const { spoken } = useWording();
  const { problem, method, steps, results, viz, status } = solution;
  const [stepped, setStepped] = useState(0);
  const revealed = showAll || status !== 'ok' ? steps.length : stepped;
  const answerShown = revealed === steps.length;
  const Picture = PICTURES[viz?.kind];

  const top = useRef(undefined);
  const [opening] = useState(() => spoken(method?.text ?? results[0].text ?? results[0].math));
  useEffect(() => {
    keepInView(top.current, 'start');
    announce(opening);
  }, [keepInView, opening]);

  return (
    <Column ref={top} collapsable={false} gap={space.md}>
      {outdated && (
        <Card title={t('solution.problem')}>
          <Content content={problem} />
        </Card>
      )}
      {method && (
        <Card testID="method" title={t('solution.method')}>
          <Sentence message={method.text} />
          {method.formula && <MathView tree={method.formula} />}
        </Card>
      )}
      {steps.length > 0 && <Steps steps={steps} revealed={revealed} onReveal={setStepped} keepInView={keepInView} />}
      {answerShown && <Result solution={solution} onOffer={onOffer} />}
      {Picture && (
        <ErrorBoundary fallback={() => <AppText variant="caption">{t('ui.calculator.pictureFailed')}</AppText>}>
          <Picture viz={viz} steps={steps} revealed={revealed} answerShown={answerShown} onSolve={onSolve} />
        </ErrorBoundary>
      )}
    </Column>
  );
});
