/** Input or a request that the app turns down. The message is written for the user. */
export class Refusal extends Error {}
