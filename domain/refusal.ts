/** Input or a request that the app turns down. The message is written for the user. */
export class Refusal extends Error {}

const UNEXPECTED = "Something went wrong. Your data is as it was, so please try again.";

/** Only a Refusal's own message is fit to be shown. */
export function messageForUser(error: unknown): string {
  return error instanceof Refusal ? error.message : UNEXPECTED;
}
