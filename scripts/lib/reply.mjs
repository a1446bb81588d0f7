import { judgeAttempt, readAttempt } from '../../src/utils/calculators/answerChecks.js';
import { findCalculator } from '../../src/utils/calculators/registry.js';
import { readInputs, solve } from '../../src/utils/calculators/run.js';
import { msg } from '../../src/utils/expr/message.js';
import { rewrite } from '../../src/utils/expr/traverse.js';
import { sym } from '../../src/utils/expr/written.js';
import { i18n, loadCatalog } from '../../src/utils/i18n/index.js';
import { bestLanguage } from '../../src/utils/i18n/languages.js';
import { toAscii } from '../../src/utils/notation/plain.js';
import { solutionText } from '../../src/utils/notation/solutionText.js';
import { createWording } from '../../src/utils/notation/wording.js';

const inX = (tree) => rewrite(tree, (node) => (node.type === 'sym' && node.name !== 'C' ? sym('x') : undefined));

function stepInWords({ rule, params, after, substeps = [] }, wording) {
  return {
    text: wording.text(msg(rule, params)),
    math: after ? wording.text(after) : '',
    spoken: wording.spoken(after ?? msg(rule, params)),
    substeps: substeps.map((substep) => stepInWords(substep, wording)),
  };
}

/** Answers one request of scripts/solve.mjs. */
export async function reply({ calculator: key, inputs = {}, locale = 'en-US' }) {
  const calculator = findCalculator(key);
  if (!calculator) return { status: 'unknown-calculator' };
  const language = bestLanguage([locale]);
  await loadCatalog(language);
  const wording = createWording(i18n.getFixedT(language.tag), { locale });

  const start = performance.now();
  const { values, errors, valid } = readInputs(calculator, inputs, locale);
  const solution = valid && solve(calculator, values);
  const { attempt, error } =
    valid && inputs.attempt && calculator.answerCheck ? readAttempt(calculator, values, inputs.attempt, locale) : {};
  const judged = attempt && judgeAttempt(calculator, values, attempt);
  const ms = performance.now() - start;

  if (!solution || error) {
    const [[field, { reason, position }]] = Object.entries(error ? { attempt: error } : errors);
    return { status: 'invalid', error: { field, message: wording.text(reason), position }, ms };
  }
  const { status, answer, estimate, method, steps } = solution;
  return {
    status,
    values: { ...solution.values, verdict: judged?.verdict },
    feedback: judged?.reason && wording.text(judged.reason),
    answer: answer && toAscii(inX(answer)),
    estimate,
    method: method && [method.text, method.formula].filter(Boolean).map(wording.text).join('\n'),
    steps: steps.map((step) => stepInWords(step, wording)),
    text: solutionText(solution, wording),
    ms,
  };
}
