import { id } from "@finds/core/records/fields";
import { Hono } from "hono";
import type { MiddlewareHandler } from "hono";
import { z } from "zod";
import { createInvite, joinGroup, openInvite } from "../invites/invites";
import type { SharedRate } from "../middleware/sharedLimiter";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

const INVITES_PER_PERSON: SharedRate = { name: "invites per person", times: 1000, seconds: 86_400 };
export const WRONG_INVITES_PER_PERSON: SharedRate = {
  name: "wrong invites per person",
  times: 20,
  seconds: 600,
};
/** Accounts are free to make, so guesses are counted by network too. */
export const WRONG_INVITES_PER_NETWORK: SharedRate = {
  name: "wrong invites per network",
  times: 200,
  seconds: 600,
};

/** Every try is counted first, so that a burst can't slip past, and uncounted if the code exists. */
function limitGuesses(
  { limiter }: Parts,
  rate: SharedRate,
  by: "person" | "network",
): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const key = by === "person" ? c.var.userId : c.var.clientAddress();
    await limiter.shared.take(rate, key);
    await next();
    if (c.res.status !== 404) await limiter.shared.giveBack(rate, key);
  };
}

export function inviteRoutes(parts: Parts): Hono<AppEnv> {
  const { db, ledger, limiter, now, publicUrl } = parts;
  const perPerson = limitGuesses(parts, WRONG_INVITES_PER_PERSON, "person");
  const perNetwork = limitGuesses(parts, WRONG_INVITES_PER_NETWORK, "network");
  return new Hono<AppEnv>()
    .post("/groups/:id/invites", validate("param", z.object({ id })), async (c) => {
      await limiter.shared.take(INVITES_PER_PERSON, c.var.userId);
      const groupId = c.req.valid("param").id;
      const { code, expiresAt, maxUses } = await createInvite(db, c.var.userId, groupId, now());
      return c.json({ code, url: `${publicUrl}/join/${code}`, expiresAt, maxUses });
    })
    .get("/invites/:code", perPerson, perNetwork, async (c) => {
      const invite = await openInvite(db, c.var.userId, c.req.param("code"), now());
      return c.json({
        groupName: invite.groupName,
        ...(invite.isMember && { groupId: invite.groupId }),
      });
    })
    .post("/invites/:code/join", perPerson, perNetwork, async (c) =>
      c.json({ groupId: await joinGroup(ledger, c.var.userId, c.req.param("code")) }),
    );
}
