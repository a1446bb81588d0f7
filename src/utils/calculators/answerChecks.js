// "Check my answer" for each kind of problem. A check is a field named `attempt`, whose value has a `shown` tree or
// message, with `judge(attempt, values, solve)`, which gives {verdict, reason?, evidence?}.
import { ifDefined, withinBudget } from '../number/budget.js';
import { evaluateConstant } from '../expr/compile.js';
import { InputError, ifReadable, msg } from '../expr/message.js';
import { plugIn } from '../expr/traverse.js';
import * as W from '../expr/written.js';
import { judgeAntiderivative, judgeDerivative } from '../solvers/attempt/functions.js';
import { STATEMENTS, readStatement, readValue, readValues } from '../solvers/attempt/read.js';
import { judgeRoots } from '../solvers/attempt/roots.js';
import { judgeDefinite, judgeLimit } from '../solvers/attempt/values.js';
import { CORRECT, cannotTell } from '../solvers/attempt/verdict.js';
import { readInputs, solve } from './run.js';

const JUDGING_BUDGET = 1000000;

function check({ statements = [], read, ...rest }) {
  function readAttempt(text, context) {
    const statement = readStatement(text, statements);
    return statement ? { statement, shown: msg(STATEMENTS[statement].labelKey) } : read(text, context);
  }
  return {
    name: 'attempt',
    kind: 'expression',
    labelKey: 'attempt.label',
    statements: statements.map((name) => STATEMENTS[name]),
    read: readAttempt,
    ...rest,
  };
}

const readFunction =
  (letters) =>
  (text, { locale, values: { expression } }) => {
    const { tree, variable = expression.variable } = readValue(text, { locale, letters });
    if (variable !== expression.variable)
      throw new InputError(msg('input.secondUnknown', { first: expression.variable, text: variable }));
    return { tree, shown: letters ? plugIn(tree, 'c', W.sym('C')) : tree };
  };

function readNumber(text, { locale }) {
  const { tree } = readValue(text, { locale, constant: true, infinity: true });
  if (Number.isNaN(evaluateConstant(tree))) throw new InputError(msg('input.undefinedValue'));
  return { tree, shown: tree };
}

export const rootsCheck = check({
  guideKey: 'attempt.guide.roots',
  extraKeys: ['±'],
  statements: ['none', 'all'],
  read(text, { locale }) {
    const options = { locale, constant: true, plusMinus: true, imaginary: true };
    const trees = readValues(text, options);
    if (trees.length === 0) throw new InputError(msg('input.empty'));
    const otherReading =
      /\d,\d/.test(text) && ifReadable(() => readValues(text, { ...options, otherComma: true, whole: true }));
    return { trees, otherReading, shown: W.list(...trees) };
  },
  // "1,5" is one value or two, and the student is given the reading that is right.
  judge(attempt, _, solved) {
    const solution = solved();
    const isRightOtherwise = attempt.otherReading && judgeRoots({ trees: attempt.otherReading }, solution) === CORRECT;
    return isRightOtherwise ? CORRECT : judgeRoots(attempt, solution);
  },
});

export const derivativeCheck = check({
  guideKey: 'input.guide.expression',
  read: readFunction(),
  judge: ({ tree }, { expression, order }) => judgeDerivative(tree, expression, Number(order)),
});

export const integralCheck = check({
  guideKey: 'attempt.guide.antiderivative',
  read: readFunction(['c']),
  judge: ({ tree }, { expression }) => judgeAntiderivative(tree, expression),
});

const valueCheck = (statement, judge) =>
  check({
    guideKey: 'attempt.guide.value',
    infinity: true,
    statements: [statement],
    read: readNumber,
    judge: (attempt, values, solved) => judge(attempt, values, solved()),
  });

export const definiteCheck = valueCheck('diverges', judgeDefinite);
export const limitCheck = valueCheck('noLimit', judgeLimit);

/** Reads a student's answer to the problem in `values`, as {attempt} or {error}. */
export function readAttempt({ answerCheck }, values, text, locale) {
  const field = { ...answerCheck, read: (typed) => answerCheck.read(typed, { locale, values }) };
  const reading = readInputs({ fields: [field] }, { attempt: text }, locale);
  return { attempt: reading.values.attempt, error: reading.errors.attempt };
}

export function judgeAttempt(calculator, values, attempt) {
  const judge = () => calculator.answerCheck.judge(attempt, values, () => solve(calculator, values));
  return ifDefined(() => withinBudget(JUDGING_BUDGET, judge)) ?? cannotTell();
}
