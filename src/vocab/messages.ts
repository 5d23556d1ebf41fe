/** For an action that needs the vocabulary after its load failed. */
export const VOCAB_UNAVAILABLE_MESSAGE =
  'Your saved words couldn’t be read. Open Vocab to recover them first.';
