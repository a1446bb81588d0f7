import { measure } from '../../expr/measure.js';
import { slopeOf } from '../../expr/slope.js';
import { num } from '../../expr/written.js';
import { agreesAt, holdsAcrossDomain } from '../compare.js';

/** The two lines differ by a constant at most, and the new one is defined wherever the old one is: ln|x|, not ln x. */
export function antiderivative({ before, after, variable, where }) {
  const letters = Object.assign({ C: num(0) }, where);
  const wanted = slopeOf(before, variable, letters);
  const got = slopeOf(after, variable, letters);
  return holdsAcrossDomain(before, (x) => {
    const verdict = agreesAt(wanted, got, variable, x, letters);
    if (verdict === undefined || Number.isNaN(measure(before, variable, x, letters).value)) return undefined;
    const { value, doubtful } = measure(after, variable, x, letters);
    return doubtful ? undefined : verdict && !Number.isNaN(value);
  });
}
