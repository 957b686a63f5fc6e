import { afterEach, beforeEach, expect, test } from "bun:test";
import { accountTables } from "../db/accountTables";
import { startSignInDesk } from "../testing/signInDesk";
import type { SignInDesk } from "../testing/signInDesk";
import { REFRESH_LIFETIME, SESSION_LIFETIME } from "./sessions";
import type { SignedIn } from "./signIn";

let desk: SignInDesk;
let first: SignedIn;
beforeEach(async () => {
  desk = await startSignInDesk();
  first = (await desk.signIn("Ana")).session;
});
afterEach(() => desk.stop());

const refresh = ({ refreshToken }: SignedIn): Promise<SignedIn> =>
  desk.visitor.ok("POST", "/auth/refresh", { refreshToken });
const refreshStatus = async (refreshToken: string): Promise<number> =>
  (await desk.visitor.call("POST", "/auth/refresh", { refreshToken })).status;
const callStatus = async (sessionToken: string): Promise<number> =>
  (await desk.withToken(sessionToken).call("GET", "/account")).status;

test("an expired session is refreshed on the same device", async () => {
  desk.clock.advance(SESSION_LIFETIME - 1);
  expect(await callStatus(first.sessionToken)).toBe(200);
  desk.clock.advance(1);
  expect(await callStatus(first.sessionToken)).toBe(401);

  const second = await refresh(first);
  expect(second).toMatchObject({ user: first.user, device: first.device });
  expect(second.expiresAt - second.serverTime).toBe(SESSION_LIFETIME);
  expect(await callStatus(second.sessionToken)).toBe(200);
});

test("however many replies are lost, the retry signs no one out and rows don't pile up", async () => {
  for (let lost = 0; lost < 30; lost++) {
    await refresh(first);
    desk.clock.advance(86_400_000);
  }
  const rows = await accountTables(desk.parts.db).selectFrom("sessions").selectAll().execute();
  expect(rows).toHaveLength(11);
  expect(await callStatus((await refresh(await refresh(first))).sessionToken)).toBe(200);
});

test("two tabs may refresh at once, and requests in flight keep working", async () => {
  const tabs = await Promise.all([refresh(first), refresh(first)]);
  for (const { sessionToken } of [first, ...tabs]) expect(await callStatus(sessionToken)).toBe(200);
});

test("using a new refresh token ends the older ones, and only those", async () => {
  const otherDevice = (await desk.signIn("Ana")).session;
  const lost = await refresh(first);
  const third = await refresh(await refresh(first));
  for (const stale of [first, lost]) {
    expect(await refreshStatus(stale.refreshToken)).toBe(401);
    expect(await callStatus(stale.sessionToken)).toBe(401);
  }
  for (const live of [third, otherDevice]) expect(await callStatus(live.sessionToken)).toBe(200);
});

test("a refresh token expires, and neither token stands in for the other", async () => {
  expect(await refreshStatus(first.sessionToken)).toBe(401);
  expect(await callStatus(first.refreshToken)).toBe(401);
  desk.clock.advance(REFRESH_LIFETIME);
  expect(await refreshStatus(first.refreshToken)).toBe(401);
});
