import { optional } from "@finds/core/records/fields";
import { userFields } from "@finds/core/records/schemas";
import { Refusal } from "@finds/core/refusal";
import { Hono } from "hono";
import { z } from "zod";
import { emailDestination, phoneDestination } from "../auth/addresses";
import { proveWithCode, sendCode } from "../auth/codeFlow";
import { redeemLink } from "../auth/codes";
import { isPrinted } from "../auth/courier";
import { googleClientIds, PROVIDERS, spendNonce } from "../auth/providers";
import { refreshSession } from "../auth/refresh";
import { signIn } from "../auth/signIn";
import { PLATFORMS } from "../db/accountTables";
import type { Identity } from "../db/accountTables";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

const typed = (label: string, max: number): z.ZodString =>
  z
    .string(`${label} is required`)
    .trim()
    .min(1, `${label} is required`)
    .max(max, `${label} can have at most ${max} characters`);

const email = typed("An email address", 254);
const phone = typed("A phone number", 64);
const country = optional(z.string().trim().toUpperCase().length(2, "Must be a code such as PT"));
const token = typed("A token", 256);

const newDevice = z.object({
  platform: z.enum(PLATFORMS, `Must be one of ${PLATFORMS.join(", ")}`),
  displayName: optional(userFields.shape.displayName),
});

const proof = newDevice.extend({
  token: optional(token),
  email: optional(email),
  phone: optional(phone),
  country,
  code: optional(typed("A code", 32)),
});

const providerToken = newDevice.extend({
  provider: z.enum(PROVIDERS, "Must be apple or google"),
  idToken: typed("An identity token", 8192),
  nonce: typed("A nonce", 256),
});

function provenIdentity(parts: Parts, given: z.output<typeof proof>): Promise<Identity> {
  if (given.token) return redeemLink(parts.db, given.token, parts.now());
  if (given.email) return proveWithCode(parts, emailDestination(given.email), given.code);
  if (given.phone) {
    return proveWithCode(parts, phoneDestination(given.phone, given.country), given.code);
  }
  throw new Refusal("invalid", "email: Give an email address, a phone number or a link's token");
}

export function authRoutes(parts: Parts): Hono<AppEnv> {
  const { settings, demoIdentity } = parts;
  const google = googleClientIds(settings);
  const methods = {
    email: { printed: isPrinted(settings, "email") },
    phone: { printed: isPrinted(settings, "phone") },
    apple: settings.APPLE_CLIENT_IDS.length > 0 ? { clientIds: settings.APPLE_CLIENT_IDS } : null,
    google: Object.values(google).some(Boolean) ? google : null,
    demo: demoIdentity !== null,
  };

  const routes = new Hono<AppEnv>()
    .get("/auth/methods", (c) => c.json(methods))
    .post("/auth/email", validate("json", z.object({ email })), async (c) => {
      const to = emailDestination(c.req.valid("json").email);
      return c.json(await sendCode(parts, to, c.var.clientAddress()));
    })
    .post("/auth/phone", validate("json", z.object({ phone, country })), async (c) => {
      const given = c.req.valid("json");
      const to = phoneDestination(given.phone, given.country);
      return c.json(await sendCode(parts, to, c.var.clientAddress()));
    })
    .post("/auth/verify", validate("json", proof), async (c) => {
      const given = c.req.valid("json");
      return c.json(
        await signIn(parts, { ...given, identities: [await provenIdentity(parts, given)] }),
      );
    })
    .post("/auth/oauth", validate("json", providerToken), async (c) => {
      const given = c.req.valid("json");
      const vouched = await parts.checkIdToken(given);
      await spendNonce(parts.db, given.provider, vouched);
      const displayName = given.displayName ?? vouched.name;
      return c.json(await signIn(parts, { ...given, identities: vouched.identities, displayName }));
    })
    .post("/auth/refresh", validate("json", z.object({ refreshToken: token })), async (c) =>
      c.json(await refreshSession(parts, c.req.valid("json").refreshToken)),
    );

  if (demoIdentity) {
    routes.post("/auth/demo", validate("json", newDevice), async (c) =>
      c.json(await signIn(parts, { ...c.req.valid("json"), identities: [demoIdentity] })),
    );
  }
  return routes;
}
