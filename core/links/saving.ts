import { z } from "zod";

/** Where a client without a database of its own can save: `GET /saving/groups`. */
export const savingGroupsShape = z.object({
  groups: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      /** In the order of an open outline. */
      collections: z.array(z.object({ id: z.string(), name: z.string(), depth: z.number() })),
    }),
  ),
});

/** The newest find of a page in each group that has one: `POST /saving/check`. */
export const savedPageShape = z.object({
  saved: z.array(z.object({ findId: z.string(), groupId: z.string() })),
});

export type SavingGroup = z.output<typeof savingGroupsShape>["groups"][number];
export type SavedPage = z.output<typeof savedPageShape>["saved"][number];
