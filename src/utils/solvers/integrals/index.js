// Indefinite integrals: search for a plan, tidy its value, check it, and only then write the steps.
import { withinBudget } from '../../number/budget.js';
import * as C from '../../algebra/canonical.js';
import { toCanonical } from '../../algebra/toCanonical.js';
import * as W from '../../expr/written.js';
import { checkStep } from '../../steps/check.js';
import { derive } from '../../steps/derivation.js';
import { search } from './search.js';
import { X } from './shapes.js';
import { ALL_REALS } from './signs.js';
import { tidyStages } from './tidy.js';
import { looksAlike, worksheet } from './worksheet.js';

const SEARCH_BUDGET = 60000;
const TIDY_BUDGET = 30000;

/**
 * Returns {antiderivative, canonical, steps, method}, all without the constant, or undefined where no technique
 * gives an answer that passes the checker.
 */
export function findAntiderivative(tree, variable) {
  const f = C.substitute(toCanonical(tree), C.sym(variable), X);
  const plan = withinBudget(SEARCH_BUDGET, () => search(f));
  if (!plan) return undefined;
  const stages = withinBudget(TIDY_BUDGET, () => tidyStages(plan.value, ALL_REALS, f)) ?? [];

  const problem = W.integral(tree, variable);
  const derivation = derive(problem, { claim: 'antiderivative', variable });
  const sheet = worksheet(derivation, { letter: variable });
  const value = stages[stages.length - 1]?.value ?? plan.value;
  if (!looksAlike(tree, sheet.show(f))) sheet.rewrite('integral.step.standardForm', {}, f);
  const terms = plan.write(sheet);
  if (terms.length !== C.termsOf(plan.value).length || !C.equals(C.add(...terms), plan.value))
    sheet.finish('integral.tidy.collect', {}, [plan.value]);
  for (const stage of stages) sheet.finish(stage.rule, {}, [stage.value]);

  const antiderivative = derivation.line;
  if (!checkStep({ claim: 'antiderivative', before: problem, after: antiderivative, variable, where: {} }))
    return undefined;
  return {
    antiderivative,
    canonical: C.substitute(value, X, C.sym(variable)),
    steps: derivation.steps,
    method: plan.method,
  };
}
