import debounce from 'lodash.debounce';
import { useEffect, useState } from 'react';
import { CURVE_DASHES, useTheme } from '../ui/index.js';

/** `value` once it has rested for `wait` ms. */
export function useSettled(value, wait) {
  const [settled, setSettled] = useState(value);
  const [settle] = useState(() => debounce(setSettled, wait));
  useEffect(() => {
    if (value !== settled) settle(value);
    else settle.cancel();
  }, [settle, value, settled]);
  useEffect(() => settle.cancel, [settle]);
  return settled;
}

const GUIDE_DASH = [4, 4];

/**
 * The stroke that every layer takes: `series` (0 to 5) picks a curve's colour and dash; `color` and `dashed`
 * (true or false) override them.
 */
export function useStroke({ series = 0, color, dashed, width = 2.5 }) {
  const { colors } = useTheme();
  return {
    fill: 'none',
    stroke: color ?? colors.curves[series],
    strokeWidth: width,
    strokeDasharray: dashed === undefined ? CURVE_DASHES[series] : dashed ? GUIDE_DASH : undefined,
    strokeLinejoin: 'round',
  };
}
