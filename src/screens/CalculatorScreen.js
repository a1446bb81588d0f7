import { memo, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';
import { Examples } from '../components/inputs/Examples.js';
import { ProblemForm } from '../components/inputs/ProblemForm.js';
import { AnswerCheck } from '../components/solution/AnswerCheck.js';
import { Solution } from '../components/solution/Solution.js';
import {
  AppText,
  Chips,
  IconButton,
  Pane,
  Screen,
  useLatest,
  useScrolling,
  useTwoPanes,
  useWording,
} from '../components/ui/index.js';
import { useDispatch, useSlice } from '../redux/Store.js';
import { plotExpressions } from '../redux/graph.js';
import { findCalculator, findModule } from '../utils/calculators/registry.js';
import { isBlank } from '../utils/calculators/run.js';
import { FavoriteStar } from './FavoriteStar.js';
import { calculatorParams } from './routes.js';
import { useCalculator } from './useCalculator.js';

function Workspace({ calculator, picker, draft, setDraft, onOffer }) {
  const { t } = useWording();
  const twoPanes = useTwoPanes();
  const { revealMode } = useSlice('settings');
  const [paneProps, keepInView] = useScrolling();
  const { inputs, reading, solved, outdated, change, submit, solveVariant } = useCalculator(
    calculator,
    draft,
    setDraft,
  );
  const isEmpty = calculator.fields.every(({ name, kind }) => kind === 'choice' || isBlank(inputs[name]));

  const onSolve = useCallback(() => {
    Keyboard.dismiss();
    submit();
  }, [submit]);

  const solution = solved.solution && (
    <Solution
      key={solved.count}
      solution={solved.solution}
      showAll={revealMode === 'all' || solved.count === 0}
      outdated={outdated}
      keepInView={keepInView}
      onSolve={solveVariant}
      onOffer={onOffer}
    />
  );
  return (
    <>
      <Pane flex={2} testID="inputs-pane" {...(!twoPanes && paneProps)}>
        {picker}
        <ProblemForm calculator={calculator} inputs={inputs} reading={reading} onChange={change} onSolve={onSolve} />
        {calculator.answerCheck && (
          <AnswerCheck calculator={calculator} values={reading.valid ? reading.values : undefined} />
        )}
        {isEmpty && (
          <Examples calculator={calculator} onPick={(example) => setDraft({ inputs: example, locale: 'en' })} />
        )}
        {!twoPanes && solution}
      </Pane>
      {twoPanes && (
        <Pane flex={3} testID="solution-pane" tabIndex={0} {...paneProps}>
          {solution || <AppText tone="muted">{t('ui.calculator.waiting')}</AppText>}
        </Pane>
      )}
    </>
  );
}

/** An expression or a matrix comes along to another calculator that has such a field and nothing typed yet. */
function carriedOver(from, to, { inputs, locale }) {
  const shared = to.fields.filter(
    ({ name, kind }) => ['expression', 'matrix'].includes(kind) && from.fields.some((field) => field.name === name),
  );
  return { inputs: Object.fromEntries(shared.map(({ name }) => [name, inputs[name]])), locale };
}

const TypePicker = memo(function TypePicker({ value, onChange }) {
  const { t } = useWording();
  const options = findModule(value).calculators.map(({ key, titleKey }) => ({ value: key, label: t(titleKey) }));
  return <Chips label={t('ui.calculator.type')} options={options} value={value} onChange={onChange} />;
});

/** Keeps what was typed in each of a module's calculators. It lies below the top bar, which typing then leaves alone. */
function Drafts({ calculator, firstDraft, onPick, onOffer }) {
  const [drafts, setDrafts] = useState({ [calculator.key]: firstDraft });
  const draft = drafts[calculator.key];

  const pick = useLatest((key) => {
    const next = findCalculator(key);
    setDrafts({ [key]: carriedOver(calculator, next, draft), ...drafts });
    onPick(next);
  });

  return (
    <Workspace
      key={calculator.key}
      calculator={calculator}
      picker={<TypePicker value={calculator.key} onChange={pick} />}
      draft={draft}
      setDraft={(next) => setDrafts((all) => ({ ...all, [calculator.key]: next }))}
      onOffer={onOffer}
    />
  );
}

function Calculator({ first, firstDraft, navigation, onBack }) {
  const { t } = useWording();
  const dispatch = useDispatch();
  const [calculator, setCalculator] = useState(first);

  const onOffer = useCallback(
    ({ plot, calculator: key, inputs }) => {
      if (!plot) return navigation.push('Calculator', calculatorParams(key, inputs));
      dispatch(plotExpressions(plot));
      return navigation.popTo('Tabs', { screen: 'Graph' });
    },
    [navigation, dispatch],
  );

  const actions = (
    <>
      <FavoriteStar entry={calculator} />
      <IconButton
        icon="options-outline"
        label={t('ui.settings.title')}
        onPress={() => navigation.push('PushedSettings')}
      />
    </>
  );
  return (
    <Screen title={t(findModule(calculator.key).titleKey)} onBack={onBack} actions={actions}>
      <Drafts calculator={calculator} firstDraft={firstDraft} onPick={setCalculator} onOffer={onOffer} />
    </Screen>
  );
}

/** The one screen for every calculator. Its params are the module, the sub-type, and either inputs or a session's id. */
export function CalculatorScreen({ route, navigation }) {
  const { t } = useWording();
  const { module, subType, session: sessionId, ...inputs } = route.params;
  const session = useSlice('sessions').find(({ id }) => id === sessionId);
  const calculator = findCalculator(`${module}/${subType}`);
  const onBack = () => navigation.goBack();
  if (!calculator) {
    return (
      <Screen title={t('ui.appName')} onBack={onBack}>
        <Pane>
          <AppText>{t('ui.calculator.unknown')}</AppText>
        </Pane>
      </Screen>
    );
  }
  const firstDraft = session ? { inputs: session.inputs, locale: session.locale, reopened: true } : { inputs };
  // A link that arrives while the screen is open starts it afresh.
  return (
    <Calculator
      key={JSON.stringify(route.params)}
      first={calculator}
      firstDraft={firstDraft}
      navigation={navigation}
      onBack={onBack}
    />
  );
}
