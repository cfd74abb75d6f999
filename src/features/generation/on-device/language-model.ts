/** A string, or with `arrayLength` an array of that many strings. `guide` is read by the model. */
export type ItemField = { name: string; guide: string; arrayLength?: number };

export type ModelRequest = {
  /** The model ranks these above the prompt, so they never contain the learner's text. */
  instructions: string;
  prompt: string;
  /** The model writes the fields of each item in this order. */
  itemFields: ItemField[];
  maxItemCount: number;
};

export type LanguageModel = {
  isAvailable: () => Promise<boolean>;
  /**
   * Resolves to unvalidated JSON text of the form `{ "items": [...] }`. Rejects if the model fails
   * or refuses, and with `CancelledError` as soon as `signal` is aborted.
   */
  generateJson: (request: ModelRequest, signal: AbortSignal) => Promise<string>;
};
