import { expect, test } from "bun:test";
import type { DeviceRow } from "../db/accountTables";
import type { Caller } from "../testing/caller";
import { pullAll } from "../testing/records";
import { startSignInDesk } from "../testing/signInDesk";
import { openTestSocket } from "../testing/testSocket";
import { DEVICES_PER_PERSON } from "./devices";

const listed = async (caller: Caller): Promise<DeviceRow[]> =>
  (await caller.ok<{ devices: DeviceRow[] }>("GET", "/devices")).devices;

test("a person's own devices are listed with their last sync, the latest first", async () => {
  await using server = await startSignInDesk();
  const [phone, laptop] = [await server.signIn("Ana", "ios"), await server.signIn("Ana")];
  await server.signIn("Ben");
  server.clock.advance(5000);
  await pullAll(phone);
  expect(await listed(laptop)).toMatchObject([
    {
      id: phone.session.device.id,
      platform: "ios",
      lastSyncAt: server.clock.now(),
      current: false,
    },
    { id: laptop.session.device.id, platform: "web", lastSyncAt: null, current: true },
  ]);
});

test("a device's last sync moves on once a minute", async () => {
  await using server = await startSignInDesk();
  const phone = await server.signIn("Ana");
  const start = server.clock.now();
  const noted = [];
  for (const pause of [0, 59_000, 1000, 1000]) {
    server.clock.advance(pause);
    await pullAll(phone);
    noted.push((await listed(phone))[0]?.lastSyncAt);
  }
  expect(noted).toEqual([start, start, start + 60_000, start + 60_000]);
});

test("signing a device out ends its tokens and its socket at once, and no other's", async () => {
  await using server = await startSignInDesk();
  const [phone, laptop] = [await server.signIn("Ana", "ios"), await server.signIn("Ana")];
  const phoneSocket = await openTestSocket(server.url, phone);
  const laptopSocket = await openTestSocket(server.url, laptop);

  await laptop.ok("DELETE", `/devices/${phone.session.device.id}`);
  expect(await phoneSocket.closeCode).toBe(4401);
  expect((await phone.refused("GET", "/sync/pull")).status).toBe(401);
  expect((await server.visitor.refused("POST", "/auth/refresh", phone.session)).status).toBe(401);
  expect(await laptopSocket.ask({ type: "ping" })).toEqual({ type: "pong" });
  expect(await listed(laptop)).toHaveLength(1);
});

test("past the limit, a sign-in displaces the device that was used longest ago", async () => {
  await using server = await startSignInDesk();
  const [daily, forgotten] = [await server.signIn("Ana"), await server.signIn("Ana")];
  server.clock.advance(1000);
  await pullAll(daily);
  for (let count = 2; count <= DEVICES_PER_PERSON; count++) await server.signIn("Ana");
  expect(await listed(daily)).toHaveLength(DEVICES_PER_PERSON);
  expect((await forgotten.refused("GET", "/devices")).status).toBe(401);
});
