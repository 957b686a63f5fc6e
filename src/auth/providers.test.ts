import { afterAll, expect, test } from "bun:test";
import { hash } from "node:crypto";
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from "jose";
import type { JWTPayload } from "jose";
import { startSignInDesk } from "../testing/signInDesk";
import type { SignInDesk } from "../testing/signInDesk";
import type { Provider } from "./providers";
import type { SignedIn } from "./signIn";

const keys = { apple: await generateKeyPair("RS256"), google: await generateKeyPair("RS256") };
const keyServer = Bun.serve({
  hostname: "127.0.0.1",
  port: 0,
  async fetch(request) {
    const pair = keys[new URL(request.url).pathname.slice(1) as Provider];
    if (!pair) return new Response("", { status: 500 });
    return Response.json({
      keys: [{ ...(await exportJWK(pair.publicKey)), kid: "1", alg: "RS256" }],
    });
  },
});
const providerKeyUrls = {
  apple: `${keyServer.url.href}apple`,
  google: `${keyServer.url.href}google`,
};
const env = {
  APPLE_CLIENT_IDS: "org.example.finds, org.example.finds.web",
  GOOGLE_WEB_CLIENT_ID: "web-client",
  GOOGLE_IOS_CLIENT_ID: "ios-client",
  LOG_LEVEL: "silent",
};
const desk = await startSignInDesk({ env, providerKeyUrls });
afterAll(() => Promise.all([desk.stop(), keyServer.stop(true)]));

const seconds = desk.clock.now() / 1000;
const USUAL = {
  apple: { iss: "https://appleid.apple.com", aud: "org.example.finds" },
  google: { iss: "https://accounts.google.com", aud: "web-client" },
};

async function offer(
  provider: Provider,
  claims: JWTPayload = {},
  signer = provider,
): Promise<Record<string, string>> {
  const nonce = crypto.randomUUID();
  const usual = { ...USUAL[provider], sub: crypto.randomUUID(), iat: seconds, exp: seconds + 600 };
  const idToken = await new SignJWT({ ...usual, nonce: hash("sha256", nonce), ...claims })
    .setProtectedHeader({ alg: "RS256", kid: "1" })
    .sign(keys[signer].privateKey);
  return { provider, idToken, nonce, platform: "ios" };
}
const enter = (body: object): Promise<SignedIn> => desk.visitor.ok("POST", "/auth/oauth", body);
const refusal = async (body: object, at: SignInDesk = desk): Promise<string> =>
  (await at.visitor.refused("POST", "/auth/oauth", body)).code;

test("the sign-in screen is told which providers are on", async () => {
  expect(await desk.visitor.ok("GET", "/auth/methods")).toMatchObject({
    apple: { clientIds: ["org.example.finds", "org.example.finds.web"] },
    google: { web: "web-client", ios: "ios-client", android: null },
    demo: false,
  });
});

test("the subject is the account, whatever becomes of its email address", async () => {
  const claims = { sub: "42", name: "Ana Sousa", email: "first@gmail.com", email_verified: true };
  const first = await enter(await offer("google", claims));
  expect(first.user.displayName).toBe("Ana Sousa");
  const later = {
    ...claims,
    email: "second@gmail.com",
    iss: "accounts.google.com",
    aud: "ios-client",
  };
  expect((await enter(await offer("google", later))).user.id).toBe(first.user.id);
  expect((await enter(await offer("apple", { sub: "42" }))).user.id).not.toBe(first.user.id);
  expect((await desk.enter({ email: "second@gmail.com" })).isNewAccount).toBe(true);
});

test("the nonce may be in the token as it is, and a long name is cut", async () => {
  const body = await offer("google", { nonce: "plain", name: "n".repeat(100) });
  expect((await enter({ ...body, nonce: "plain" })).user.displayName).toHaveLength(60);
});

for (const provider of ["apple", "google"] as const) {
  test.each<[string, JWTPayload]>([
    ["another issuer", { iss: "https://issuer.example" }],
    ["another app", { aud: "another-app" }],
    ["a past expiry", { exp: seconds - 120 }],
    ["no expiry", { exp: undefined }],
    ["another nonce", { nonce: "another" }],
    ["no nonce", { nonce: undefined }],
    ["no subject", { sub: undefined }],
  ])(`${provider}: a token with %s is refused`, async (_what, claims) => {
    expect(await refusal(await offer(provider, claims))).toBe("identity_refused");
  });
}

test("a token is refused when it is wrongly signed, unsigned, garbled or used twice", async () => {
  expect(await refusal(await offer("apple", {}, "google"))).toBe("identity_refused");
  const body = await offer("apple");
  const unsigned = new UnsecuredJWT({
    ...USUAL.apple,
    sub: "1",
    exp: seconds + 60,
    nonce: body.nonce,
  });
  expect(await refusal({ ...body, idToken: unsigned.encode() })).toBe("identity_refused");
  expect(await refusal({ ...body, idToken: "a.b.c" })).toBe("identity_refused");
  await enter(body);
  expect(await refusal(body)).toBe("identity_refused");
});

test.each<[Provider, JWTPayload, boolean]>([
  ["apple", { email: "A1@example.org", email_verified: "true" }, true],
  ["apple", { email: "a2@example.org", email_verified: "false" }, false],
  ["google", { email: "g1@gmail.com", email_verified: true }, true],
  ["google", { email: "g2@example.org", email_verified: true, hd: "example.org" }, true],
  ["google", { email: "g3@example.org", email_verified: true }, false],
  ["google", { email: "g4@gmail.com", email_verified: false }, false],
  ["google", { email: "g5@gmail.com" }, false],
])("%s with %j joins the account of that address: %p", async (provider, claims, joins) => {
  const email = String(claims.email);
  const byMail = await desk.enter({ email });
  expect((await enter(await offer(provider, claims))).user.id === byMail.user.id).toBe(joins);

  const providerFirst = await enter(await offer(provider, { ...claims, email: `later.${email}` }));
  expect((await desk.enter({ email: `later.${email}` })).user.id === providerFirst.user.id).toBe(
    joins,
  );
});

test("a provider that is off, or whose keys can't be had, says so", async () => {
  await using other = await startSignInDesk({
    env: { ...env, APPLE_CLIENT_IDS: "" },
    providerKeyUrls: { ...providerKeyUrls, google: `${keyServer.url.href}broken` },
  });
  expect(await refusal(await offer("apple"), other)).toBe("not_configured");
  expect(await refusal(await offer("google"), other)).toBe("unavailable");
});
