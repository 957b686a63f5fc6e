import { expect, test } from "bun:test";
import { REFRESH_LIFETIME } from "../auth/sessions";
import { syncTables } from "../sync/tables";
import { groupOf, inviteCode } from "../testing/records";
import { startSignInDesk } from "../testing/signInDesk";
import { openTestSocket } from "../testing/testSocket";
import { accountTables } from "./accountTables";
import { sweepExpired } from "./sweepExpired";

test("what has expired goes, and what is live stays", async () => {
  await using desk = await startSignInDesk();
  const { db } = desk.parts;
  const lapsed = await desk.signIn("Ana");
  const groupId = await groupOf(lapsed);
  await inviteCode(lapsed, groupId);
  await desk.ask({ email: "old@example.org" });
  const socket = await openTestSocket(desk.url, lapsed);

  desk.clock.advance(REFRESH_LIFETIME);
  const live = await desk.signIn("Ana");
  const code = await inviteCode(live, groupId);
  await desk.ask({ email: "new@example.org" });
  await sweepExpired(desk.parts);

  expect(await socket.closeCode).toBe(4401);
  expect(await live.ok("GET", "/devices")).toMatchObject({ devices: [{ current: true }] });
  expect(await syncTables(db).selectFrom("invites").select("code").execute()).toEqual([{ code }]);
  const codes = await accountTables(db).selectFrom("signInCodes").select("subject").execute();
  expect(codes).toEqual([{ subject: "new@example.org" }]);
});
