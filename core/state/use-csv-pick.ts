import { type StackParams, useStack } from "../navigation";
import { useWorkbench } from "./workbench";

/** Asks for a file and opens its preview. Cancelling does nothing. */
export function useCsvPick(target: StackParams["CsvIntake"]["target"]): () => Promise<void> {
  const { files, session } = useWorkbench();
  const stack = useStack();
  return async () => {
    const pickedFile = await files.pick();
    if (!pickedFile) return;
    session.setState({ pickedFile });
    stack.navigate("CsvIntake", { target });
  };
}
