import type { z } from "zod";

/** A request that the rules turn down. Its message is fit to show to the person. */
export class Refusal extends Error {
  readonly code: string;

  constructor(code: string, message: string) {
    super(message);
    this.name = "Refusal";
    this.code = code;
  }
}

/** Names the field as well as the fault: "price.currency: Choose a currency". */
export function invalidInput(error: Pick<z.ZodError, "issues">): Refusal {
  const [issue] = error.issues;
  const field = issue?.path.join(".");
  return new Refusal("invalid", `${field ? `${field}: ` : ""}${issue?.message}`);
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw invalidInput(parsed.error);
  return parsed.data;
}
