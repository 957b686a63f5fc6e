import { Refusal } from "@finds/core/refusal";
import { Hono } from "hono";
import { apiRouteOf } from "./middleware/apiRoute";
import { limitBodySize } from "./middleware/bodySize";
import { replyWithError } from "./middleware/errors";
import { requestLog } from "./middleware/requestLog";
import { requireSession } from "./middleware/session";
import type { AppEnv, Parts } from "./parts";
import { healthRoutes } from "./routes/health";

type Routes = (parts: Parts) => Hono<AppEnv>;

const OPEN_TO_VISITORS: Routes[] = [healthRoutes];

const SIGNED_IN_ONLY: Routes[] = [];

export function createApp(parts: Parts): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  app.onError(replyWithError);
  app.use(requestLog(parts));
  app.use(async (c, next) => {
    if (!apiRouteOf(c)) throw new Refusal("not_found", "There is nothing at this address.");
    await next();
  });
  app.use(limitBodySize());
  for (const routes of OPEN_TO_VISITORS) app.route("/", routes(parts));
  app.use(requireSession(parts));
  for (const routes of SIGNED_IN_ONLY) app.route("/", routes(parts));
  return app;
}
