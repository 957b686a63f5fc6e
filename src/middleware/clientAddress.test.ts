import { expect, test } from "bun:test";
import { startSignInDesk } from "../testing/signInDesk";
import { CODES_PER_NETWORK } from "../auth/codeFlow";
import { clientAddressReader } from "./clientAddress";

const read = clientAddressReader(["127.0.0.1", "10.0.0.0/8", "fd00::/8"]);

test.each([
  ["203.0.113.9", "198.51.100.1", "203.0.113.9"],
  ["127.0.0.1", undefined, "127.0.0.1"],
  ["127.0.0.1", "198.51.100.1", "198.51.100.1"],
  ["::ffff:127.0.0.1", "198.51.100.1:4711", "198.51.100.1"],
  ["127.0.0.1", "192.0.2.66, 198.51.100.1, 10.1.2.3", "198.51.100.1"],
  ["127.0.0.1", "10.1.2.3, 198.51.100.1", "198.51.100.1"],
  ["127.0.0.1", "192.0.2.66, unknown", "127.0.0.1"],
  ["fd00::1", "[2001:DB8:0:1:a:b:c:d]:443", "2001:db8:0:1"],
  ["2001:db8:0:1::7", undefined, "2001:db8:0:1"],
  ["2001:db8::7", undefined, "2001:db8:0:0"],
])("from %s with X-Forwarded-For %p, the client is %s", (peer, forwardedFor, client) => {
  expect(read(peer, forwardedFor)).toBe(client);
});

test.each([
  ["no proxy is trusted, a header changes nothing", "", 429],
  ["the proxy is trusted, each client has its own count", "127.0.0.1", 200],
])("when %s", async (_what, TRUSTED_PROXIES, otherClientGets) => {
  await using desk = await startSignInDesk({ env: { TRUSTED_PROXIES } });
  let asked = 0;
  async function askAs(client: string): Promise<number> {
    const headers = {
      "x-forwarded-for": `192.0.2.${++asked % 250}, ${client}`,
      "x-real-ip": `192.0.2.${asked % 250}`,
    };
    return (
      await desk.visitor.call("POST", "/auth/email", { email: `${asked}@example.org` }, headers)
    ).status;
  }
  while (asked < CODES_PER_NETWORK.times) expect(await askAs("198.51.100.1")).toBe(200);
  expect(await askAs("198.51.100.1")).toBe(429);
  expect(await askAs("198.51.100.2")).toBe(otherClientGets);
});
