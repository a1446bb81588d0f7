import { sameValues } from '../compare.js';

/** The new line has the value of the old one wherever that had one. */
export const equal = ({ before, after, variable, where }) => sameValues(before, after, variable, where);
