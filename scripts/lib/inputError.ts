/** A fault in the arguments or the content file. Commands print it without a stack trace. */
export class InputError extends Error {}
