import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";

export function useNameForm(
  name: string,
  rule: z.ZodType<string, string>,
): UseFormReturn<{ name: string }> {
  return useForm({ defaultValues: { name }, resolver: zodResolver(z.object({ name: rule })) });
}
