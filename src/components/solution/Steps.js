import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { msg } from '../../utils/expr/message.js';
import { announce } from '../../utils/platform/announce.js';
import { AppText, Button, Card, Row, useReducedMotion, useWording } from '../ui/index.js';
import { Step } from './Step.js';

const FADE_MS = 180;
const SWIPE_DISTANCE = 48;

function FadeIn({ instant, children }) {
  const [opacity] = useState(() => new Animated.Value(instant ? 1 : 0));
  useEffect(() => {
    if (!instant)
      Animated.timing(opacity, { toValue: 1, duration: FADE_MS, useNativeDriver: Platform.OS !== 'web' }).start();
  }, [opacity, instant]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}

/** The first `revealed` steps, with the buttons and the sideways swipe that show more. `keepInView` scrolls to a view. */
export function Steps({ steps, revealed, onReveal, keepInView }) {
  const { t, text, spoken } = useWording();
  const reducedMotion = useReducedMotion();
  const [latest, setLatest] = useState(-1);
  const end = useRef(undefined);
  const remaining = revealed < steps.length;

  useEffect(() => {
    if (latest >= 0) keepInView(end.current, 'end');
  }, [latest, keepInView]);

  function revealNext() {
    const { rule, params, after = '' } = steps[revealed];
    announce(spoken(msg('ui.calculator.stepSpoken', { number: revealed + 1, text: msg(rule, params), math: after })));
    setLatest(revealed);
    onReveal(revealed + 1);
  }

  const swipe = Gesture.Pan()
    .withTestId('reveal')
    .enabled(remaining)
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE / 2, SWIPE_DISTANCE / 2])
    .onEnd((_, finished) => finished && revealNext());

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="auto">
      <Card testID="steps" collapsable={false}>
        <Row style={styles.heading}>
          <AppText variant="heading">{t('solution.steps')}</AppText>
          {remaining && (
            <AppText variant="caption">
              {text(msg('ui.calculator.progress', { shown: revealed, total: steps.length }))}
            </AppText>
          )}
        </Row>
        {revealed > 0 && (
          <View>
            {steps.slice(0, revealed).map((step, i) => (
              <FadeIn key={i} instant={reducedMotion || i !== latest}>
                <Step step={step} number={i + 1} />
              </FadeIn>
            ))}
          </View>
        )}
        <Row ref={end} collapsable={false}>
          {remaining && (
            <Button
              testID="next-step"
              look="primary"
              label={t(revealed ? 'ui.calculator.nextStep' : 'ui.calculator.firstStep')}
              onPress={revealNext}
              style={styles.next}
            />
          )}
          {remaining && (
            <Button testID="show-all" label={t('ui.calculator.showAll')} onPress={() => onReveal(steps.length)} />
          )}
        </Row>
      </Card>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ heading: { justifyContent: 'space-between' }, next: { flexGrow: 1 } });
