import { useServices, useSession } from "./services";

/**
 * As `useState`, but kept until the app closes, so that it outlives its screen. The subject is what
 * the choice is about, such as a sample's id. A name stands for one type wherever it is used.
 */
export function useChoice<T>(subject: string, name: string, start: T): [T, (choice: T) => void] {
  const { session } = useServices();
  const key = `${subject}:${name}`;
  const kept = useSession(({ choices }) => choices[key]) as T | undefined;
  return [
    kept === undefined ? start : kept,
    (choice) => session.setState(({ choices }) => ({ choices: { ...choices, [key]: choice } })),
  ];
}
