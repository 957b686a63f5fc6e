import { parseTypedUrl } from "./typedUrl";
import type { UrlReading } from "./typedUrl";

/** An IP address or a name on the home network, which seldom has a certificate. */
const LOCAL_HOST = /^(localhost|[\d.]+|\[.+\]|.+\.(local|lan|localhost))$/;

/** The origin of a typed server address, or of any link on that server, such as an invite. */
export function parseServerAddress(typed: string): UrlReading {
  const reading = parseTypedUrl(typed);
  if (!reading.ok) {
    return { ok: false, message: "Server address must be like finds.example.org" };
  }
  const { hostname, host, origin } = new URL(reading.url);
  const isPlain = !/^\s*https?:/i.test(typed) && LOCAL_HOST.test(hostname);
  return { ok: true, url: isPlain ? `http://${host}` : origin };
}
