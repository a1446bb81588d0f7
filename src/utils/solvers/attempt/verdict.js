import { msg } from '../../expr/message.js';

export const CORRECT = { verdict: 'correct' };
export const incorrect = (key, params) => ({ verdict: 'incorrect', reason: msg(key, params) });
export const cannotTell = (key = 'attempt.noMethod') => ({ verdict: 'unknown', reason: msg(key) });
