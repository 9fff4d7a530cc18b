import { type StackParams, useStack } from "@/core/navigation";
import { useServices } from "./services";

/** Asks for a file and opens its preview. Cancelling does nothing. */
export function useCsvPick(target: StackParams["CsvPreview"]["target"]): () => Promise<void> {
  const { files, session } = useServices();
  const stack = useStack();
  return async () => {
    const pickedFile = await files.pick();
    if (!pickedFile) {
      return;
    }
    session.setState({ pickedFile });
    stack.navigate("CsvPreview", { target });
  };
}
