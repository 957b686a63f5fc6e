import { invalidInput, Refusal } from "@finds/core/refusal";
import { zValidator } from "@hono/zod-validator";
import type { MiddlewareHandler } from "hono";
import type { z } from "zod";
import type { AppEnv } from "../parts";

type Target = "json" | "query" | "param";

type Validator<Where extends Target, Schema extends z.ZodType> = MiddlewareHandler<
  AppEnv,
  string,
  { out: Record<Where, z.output<Schema>> }
>;

/** Refuses bad input with a message that names the field. Read it with `c.req.valid(target)`. */
export function validate<Where extends Target, Schema extends z.ZodType>(
  target: Where,
  schema: Schema,
): Validator<Where, Schema> {
  return zValidator(target as Target, schema as z.ZodType, (result, c) => {
    // Hono reads any other body as `{}`, which would pass for a search without filters.
    if (target === "json" && !/^application\/json\b/i.test(c.req.header("Content-Type") ?? "")) {
      throw new Refusal("invalid", "Content-Type: Send the body as application/json");
    }
    if (!result.success) throw invalidInput(result.error);
  }) as unknown as Validator<Where, Schema>;
}
