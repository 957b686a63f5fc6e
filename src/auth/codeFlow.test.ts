import { afterEach, beforeEach, expect, test } from "bun:test";
import { accountTables } from "../db/accountTables";
import { startSignInDesk } from "../testing/signInDesk";
import type { SignInDesk } from "../testing/signInDesk";
import { CODES_PER_DESTINATION, WRONG_CODES_PER_DESTINATION } from "./codeFlow";
import { ATTEMPTS_PER_CODE, CODE_MINUTES } from "./codes";

const ana = { email: "ana@example.org" };
let desk: SignInDesk;
beforeEach(async () => {
  desk = await startSignInDesk({ env: { PUBLIC_URL: "https://finds.example.org/" } });
});
afterEach(() => desk.stop());

const verify = (proof: object): Promise<Response> =>
  desk.visitor.call("POST", "/auth/verify", { platform: "web", ...proof });
async function outcome(proof: object): Promise<string> {
  const { error } = (await (await verify(proof)).json()) as { error?: { code: string } };
  return error?.code ?? "signed in";
}
const otherThan = (code: string): string => (code === "000000" ? "000001" : "000000");

test("a code makes an account, and another spelling of the address finds it again", async () => {
  const first = await desk.enter(ana, "  Ana ");
  expect(first).toMatchObject({
    isNewAccount: true,
    user: { displayName: "Ana" },
    device: { platform: "web" },
  });
  const second = await desk.enter({ email: " ANA@Example.org" }, "Someone else");
  expect(second).toMatchObject({ isNewAccount: false, user: first.user });
  expect(second.device.id).not.toBe(first.device.id);
  expect(await desk.withToken(second.sessionToken).ok("GET", "/account")).toEqual({
    user: first.user,
    email: "ana@example.org",
    phone: null,
    providers: [],
  });
});

test("a phone code can be entered with another spelling of the number and of the code", async () => {
  const { code, to } = await desk.ask({ phone: "912 345 678", country: "pt" });
  expect(to.subject).toBe("+351912345678");
  const spaced = ` ${code.slice(0, 3)} - ${code.slice(3)} `;
  expect(await outcome({ phone: "00351912345678", code: spaced })).toBe("signed in");
});

test("an account's default name gives nothing of its address away", async () => {
  expect((await desk.enter(ana)).user.displayName).toBe("New member");
});

test("the link uses PUBLIC_URL and survives being fetched", async () => {
  const { link, token } = await desk.ask(ana);
  expect(link).toBe(`https://finds.example.org/sign-in#token=${token}`);
  await desk.visitor.call("GET", `/sign-in?token=${token}`, undefined, { accept: "text/html" });
  expect(await outcome({ token })).toBe("signed in");
});

test("a code and its link work once between them, also when sent at the same moment", async () => {
  const { code, token } = await desk.ask(ana);
  const outcomes = await Promise.all(
    [{ ...ana, code }, { token }, { ...ana, code }, { token }].map(outcome),
  );
  expect(outcomes.toSorted()).toEqual([
    "code_expired",
    "code_expired",
    "code_expired",
    "signed in",
  ]);
});

test("a code expires, is replaced by a newer one, and is no use for another address", async () => {
  const old = await desk.ask(ana);
  const { code, token } = await desk.ask(ana);
  expect(await outcome({ token: old.token })).toBe("code_expired");
  expect(await outcome({ email: "ben@example.org", code })).toBe("code_expired");
  desk.clock.advance(CODE_MINUTES * 60_000);
  expect(await outcome({ ...ana, code })).toBe("code_expired");
  expect(await outcome({ token })).toBe("code_expired");
});

test("a code survives four wrong tries", async () => {
  const { code } = await desk.ask(ana);
  for (let tries = 1; tries < ATTEMPTS_PER_CODE; tries++) {
    expect(await outcome({ ...ana, code: otherThan(code) })).toBe("code_invalid");
  }
  expect(await outcome({ ...ana, code })).toBe("signed in");
});

test("a burst of wrong tries gets five, ends the code, and leaves the link working", async () => {
  const { code, token } = await desk.ask(ana);
  const burst = await Promise.all(
    Array.from({ length: 20 }, () => outcome({ ...ana, code: otherThan(code) })),
  );
  expect(burst.filter((each) => each === "code_invalid")).toHaveLength(ATTEMPTS_PER_CODE);
  expect(await outcome({ ...ana, code })).toBe("code_expired");
  expect(await outcome({ token })).toBe("signed in");
});

test("asking for new codes doesn't buy unlimited tries", async () => {
  const outcomes: string[] = [];
  for (let codes = 0; codes < CODES_PER_DESTINATION.times; codes++) {
    const wrong = { ...ana, code: otherThan((await desk.ask(ana)).code) };
    for (let tries = 0; tries < ATTEMPTS_PER_CODE; tries++) outcomes.push(await outcome(wrong));
  }
  expect(outcomes.indexOf("rate_limited")).toBe(WRONG_CODES_PER_DESTINATION.times);
});

test("an address gets ten codes and then has to wait for as long as Retry-After says", async () => {
  for (let codes = 0; codes < CODES_PER_DESTINATION.times; codes++) await desk.ask(ana);
  const refused = await desk.visitor.call("POST", "/auth/email", { email: "ANA@example.org" });
  expect(refused.status).toBe(429);
  await desk.ask({ email: "ben@example.org" });
  desk.clock.advance(Number(refused.headers.get("retry-after")) * 1000);
  expect((await desk.enter(ana)).isNewAccount).toBe(true);
});

test("no reply holds a code, and no row holds a code or a token", async () => {
  const session = await desk.enter({ email: "ben@example.org" });
  expect(await desk.visitor.ok("POST", "/auth/email", ana)).toEqual({
    sentTo: ana.email,
    printed: true,
    expiresAt: desk.clock.now() + CODE_MINUTES * 60_000,
  });
  const { code, token } = await desk.ask(ana);
  const tables = accountTables(desk.parts.db);
  const rows = [
    ...(await tables.selectFrom("signInCodes").selectAll().execute()),
    ...(await tables.selectFrom("sessions").selectAll().execute()),
  ];
  expect(rows).toHaveLength(2);
  const values = rows.flatMap(Object.values);
  for (const secret of [code, token, session.sessionToken, session.refreshToken]) {
    expect(values).not.toContain(secret);
  }
});

test.each([
  [{ platform: "fridge" }, "platform"],
  [{ displayName: "x".repeat(61) }, "displayName"],
  [{ code: "12345" }, "code"],
  [{ code: null }, "code"],
  [{ email: null }, "email"],
])("%j is refused by name and doesn't use the code up", async (fault, field) => {
  const { code } = await desk.ask(ana);
  const proof = { ...ana, code, platform: "web" };
  const { status, message } = await desk.visitor.refused("POST", "/auth/verify", {
    ...proof,
    ...fault,
  });
  expect([status, message.split(":")[0]]).toEqual([400, field]);
  expect(await outcome(proof)).toBe("signed in");
});
