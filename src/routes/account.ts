import { liveRecord } from "@finds/core/db/records";
import { id } from "@finds/core/records/fields";
import { Refusal } from "@finds/core/refusal";
import { Hono } from "hono";
import { z } from "zod";
import { deleteAccount } from "../accounts/deleteAccount";
import { devicesOf } from "../accounts/devices";
import { identitiesOf } from "../accounts/identities";
import { PROVIDERS } from "../auth/providers";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

export function accountRoutes(parts: Parts): Hono<AppEnv> {
  const { db, ledger } = parts;
  return new Hono<AppEnv>()
    .get("/account", async (c) => {
      const identities = await identitiesOf(db, c.var.userId);
      const subjectOf = (wanted: string): string | null =>
        identities.find(({ kind }) => kind === wanted)?.subject ?? null;
      return c.json({
        user: await liveRecord(db, "users", c.var.userId),
        email: subjectOf("email"),
        phone: subjectOf("phone"),
        providers: PROVIDERS.filter(subjectOf),
      });
    })
    .delete("/account", async (c) => {
      await deleteAccount(parts, c.var.userId);
      return c.body(null, 204);
    })
    .get("/devices", async (c) => {
      const devices = (await devicesOf(db, c.var.userId)).map((device) => ({
        ...device,
        current: device.id === c.var.deviceId,
      }));
      return c.json({ devices });
    })
    .delete("/devices/:id", validate("param", z.object({ id })), async (c) => {
      const deviceId = c.req.valid("param").id;
      await ledger.write(async (entry) => {
        if (!(await devicesOf(entry.tx, c.var.userId)).some((device) => device.id === deviceId)) {
          throw new Refusal("not_found", "That device isn't signed in to your account.");
        }
        await entry.signOut([deviceId]);
      });
      return c.body(null, 204);
    });
}
