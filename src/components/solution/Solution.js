import { memo, useDeferredValue, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { announce } from '../../utils/platform/announce.js';
import { Content, MathView, Sentence } from '../math/index.js';
import { AppText, Card, Column, ErrorBoundary, space, useWording } from '../ui/index.js';
import { PICTURES } from '../viz/index.js';
import { Result } from './Result.js';
import { Steps } from './Steps.js';

// Room for what is still being drawn, so that the page can already scroll to the method.
const RESERVED = { height: 560 };

const BelowMethod = memo(function BelowMethod({ solution, showAll, keepInView, onSolve, onOffer }) {
  const { t } = useWording();
  const { method, steps, viz, status } = solution;
  const [stepped, setStepped] = useState(0);
  const revealed = showAll || status !== 'ok' ? steps.length : stepped;
  const answerShown = revealed === steps.length;
  const Picture = PICTURES[viz?.kind];

  // A picture or a list of steps is slow to draw, so the method is painted first.
  const waiting = useDeferredValue(false, Boolean(method && (Picture || revealed > 0)));
  if (waiting) return <View style={RESERVED} />;

  return (
    <>
      {steps.length > 0 && <Steps steps={steps} revealed={revealed} onReveal={setStepped} keepInView={keepInView} />}
      {answerShown && <Result solution={solution} onOffer={onOffer} />}
      {Picture && (
        <ErrorBoundary fallback={() => <AppText variant="caption">{t('ui.calculator.pictureFailed')}</AppText>}>
          <Picture viz={viz} steps={steps} revealed={revealed} answerShown={answerShown} onSolve={onSolve} />
        </ErrorBoundary>
      )}
    </>
  );
});

/**
 * The method, then the steps, then the result. `showAll` skips the revealing; `outdated` says that the inputs have been
 * edited since, so the problem is restated. Give it a new key for each new solution.
 */
export const Solution = memo(function Solution({ solution, outdated, keepInView, ...props }) {
  const { t, spoken } = useWording();
  const { problem, method, results } = solution;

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
      <BelowMethod solution={solution} keepInView={keepInView} {...props} />
    </Column>
  );
});
