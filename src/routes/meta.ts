import { unreadLink } from "@finds/core/metadata/linkMetadata";
import { webUrl } from "@finds/core/records/fields";
import { Hono } from "hono";
import { z } from "zod";
import { readLink } from "../metadata/readLink";
import { RateLimited } from "../middleware/rate";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

const TIME_LIMIT_MS = 8000;
const RATE = { times: 600, seconds: 600 };
/** Each page being read can hold megabytes. */
const AT_ONCE = { perPerson: 16, inAll: 64 };

export function metaRoutes({ settings, limiter, log }: Parts): Hono<AppEnv> {
  const readers: string[] = [];

  return new Hono<AppEnv>().get(
    "/meta",
    validate("query", z.object({ url: webUrl })),
    async (c) => {
      const { url } = c.req.valid("query");
      const { userId } = c.var;
      const own = readers.filter((reader) => reader === userId);
      if (own.length >= AT_ONCE.perPerson || readers.length >= AT_ONCE.inAll) {
        throw new RateLimited(TIME_LIMIT_MS / 1000);
      }
      limiter.take(RATE, userId);

      readers.push(userId);
      try {
        const rules = { allowHosts: settings.META_ALLOW_HOSTS };
        return c.json(await readLink(url, rules, AbortSignal.timeout(TIME_LIMIT_MS)));
      } catch (error) {
        log.debug({ reason: String(error) }, "link not read");
        return c.json(unreadLink(url));
      } finally {
        readers.splice(readers.indexOf(userId), 1);
      }
    },
  );
}
