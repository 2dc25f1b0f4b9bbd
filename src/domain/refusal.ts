/** Input that the app turns down. The message names the cause and is written for the user. */
export class Refusal extends Error {}

export const reasonFor = (error: unknown, otherwise: string) =>
  error instanceof Refusal ? error.message : otherwise;
