// A solution as the plain text that Copy and Share give: Problem, Steps, Result.
import { msg } from '../expr/message.js';

const INDENT = '   ';

/** One row of a result, in the words that `say` gives: `wording.text` or `wording.spoken`. */
export function resultLine({ label, math, text }, say) {
  const value = [math, text].filter(Boolean).map(say).join(' — ');
  return label ? say(msg('solution.labelled', { label, value })) : value;
}

function stepLines(steps, text, prefix = '') {
  return steps.flatMap(({ rule, params, after, table, substeps = [] }, i) => {
    const number = `${prefix}${i + 1}.`;
    const rows = table ? [table.head, ...table.rows].map((row) => row.map(text).join(' | ')) : [];
    const body = [...rows, ...(after ? [text(after)] : []), ...stepLines(substeps, text, number)];
    return [`${number} ${text(msg(rule, params))}`, ...body.map((line) => INDENT + line)];
  });
}

/** What is said under the result. */
export const remarksOn = ({ estimate, warnings }) => [...(estimate ? [msg('solution.estimate')] : []), ...warnings];

export function solutionText(solution, { text }) {
  const { problem, steps, results } = solution;
  const sections = [
    ['solution.problem', [text(problem)]],
    ['solution.steps', stepLines(steps, text)],
    ['solution.result', [...results.map((row) => resultLine(row, text)), ...remarksOn(solution).map(text)]],
  ];
  return sections
    .filter(([, lines]) => lines.length > 0)
    .map(([title, lines]) => [text(msg(title)), ...lines].join('\n'))
    .join('\n\n');
}
