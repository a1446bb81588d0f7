/**
 * A sentence not yet put into words: a catalog key and its parameters. A parameter is a written tree,
 * a whole number (`count` also picks the plural form), another message, or a string shown as it is.
 */
export const msg = (key, params) => ({ key, params });

/** Bad input: the cause, and the characters to mark in the text as typed. */
export class InputError extends Error {
  constructor(reason, position, length = 1) {
    super(reason.key);
    this.reason = reason;
    this.position = position;
    this.length = length;
  }
}

/** Returns what `read` gives, or undefined if the input is bad. */
export function ifReadable(read) {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof InputError)) throw error;
    return undefined;
  }
}
