export interface Prompt<Choice extends string> {
  title: string;
  message: string;
  /** At most two, as Android's dialog has three buttons. */
  choices: readonly Choice[];
  refusal: string;
}

/** Puts a system's question to the person. Null when they refuse or dismiss it. */
export type Ask = <const Choice extends string>(prompt: Prompt<Choice>) => Promise<Choice | null>;
