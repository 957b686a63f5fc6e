import { BlockList, isIP, isIPv6 } from "node:net";
import type { MiddlewareHandler } from "hono";
import type { AppEnv, Parts } from "../parts";

const family = (address: string): "ipv4" | "ipv6" => (isIPv6(address) ? "ipv6" : "ipv4");

/** Proxies write an address bare, with a port, in brackets, or as IPv4 inside IPv6. */
function bareAddress(written: string): string {
  return written
    .trim()
    .replace(/^\[(.+)\](:\d+)?$/, "$1")
    .replace(/^(?:::ffff:)?(\d+\.\d+\.\d+\.\d+)(:\d+)?$/i, "$1")
    .replace(/%.*/, "");
}

/** One subscriber holds a whole IPv6 /64, so its addresses count as one. */
function networkOf(address: string): string {
  if (!isIPv6(address)) return address;
  const [head = [], tail = []] = new URL(`http://[${address}]`).hostname
    .slice(1, -1)
    .split("::")
    .map((half) => half.split(":").filter(Boolean));
  const zeros = Array<string>(8 - head.length - tail.length).fill("0");
  return [...head, ...zeros, ...tail].slice(0, 4).join(":");
}

/** Reads `X-Forwarded-For` from its end, for as long as each hop is a trusted proxy. */
export function clientAddressReader(
  trustedProxies: readonly string[],
): (peer: string, forwardedFor?: string) => string {
  const trusted = new BlockList();
  for (const network of trustedProxies) {
    const [address = "", bits] = network.split("/");
    if (bits) trusted.addSubnet(address, Number(bits), family(address));
    else trusted.addAddress(address, family(address));
  }
  return (peer, forwardedFor) => {
    let address = bareAddress(peer);
    for (const hop of forwardedFor?.split(",").map(bareAddress).reverse() ?? []) {
      if (!isIP(hop) || !trusted.check(address, family(address))) break;
      address = hop;
    }
    return networkOf(address);
  };
}

/** Sets `c.var.clientAddress`, a function because few routes need it. */
export function clientAddress({ settings }: Parts): MiddlewareHandler<AppEnv> {
  const read = clientAddressReader(settings.TRUSTED_PROXIES);
  return (c, next) => {
    c.set("clientAddress", () =>
      read(c.env.server?.requestIP(c.req.raw)?.address ?? "", c.req.header("X-Forwarded-For")),
    );
    return next();
  };
}
