import { SOCKET_PATH } from "@finds/core/api/socket";
import { Hono } from "hono";
import { apiRouteOf } from "./middleware/apiRoute";
import { limitBodySize } from "./middleware/bodySize";
import { limitByNetwork, limitByPerson } from "./middleware/callRates";
import { clientAddress } from "./middleware/clientAddress";
import { allowExtensions } from "./middleware/crossOrigin";
import { replyWithError } from "./middleware/errors";
import { flushBeforeReply } from "./middleware/flushBeforeReply";
import { requestLog } from "./middleware/requestLog";
import { securityHeaders } from "./middleware/securityHeaders";
import { requireSession } from "./middleware/session";
import type { AppEnv, Parts } from "./parts";
import { accountRoutes } from "./routes/account";
import { authRoutes } from "./routes/auth";
import { fileRoutes } from "./routes/files";
import { healthRoutes } from "./routes/health";
import { inviteRoutes } from "./routes/invites";
import { metaRoutes } from "./routes/meta";
import { placeRoutes } from "./routes/places";
import { savingRoutes } from "./routes/saving";
import { searchRoutes } from "./routes/search";
import { socketRoutes } from "./routes/socket";
import { syncRoutes } from "./routes/sync";
import { serveWebApp } from "./web/webApp";

type Routes = (parts: Parts) => Hono<AppEnv>;

const OPEN_TO_VISITORS: Routes[] = [healthRoutes, authRoutes, socketRoutes];

const SIGNED_IN_ONLY: Routes[] = [
  accountRoutes,
  inviteRoutes,
  syncRoutes,
  metaRoutes,
  searchRoutes,
  fileRoutes,
  savingRoutes,
  placeRoutes,
];

export function createApp(parts: Parts): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  const webApp = serveWebApp(parts.webFolder);
  app.onError(replyWithError);
  app.use(requestLog(parts), securityHeaders(parts), allowExtensions(), clientAddress(parts));
  app.use((c, next) => (apiRouteOf(c) ? next() : webApp(c)));
  app.use(flushBeforeReply(parts));

  app.use("/auth/*", limitByNetwork(parts), limitBodySize());
  app.use(SOCKET_PATH, limitByNetwork(parts));
  for (const routes of OPEN_TO_VISITORS) app.route("/", routes(parts));

  app.use(requireSession(parts), limitByPerson(parts), limitBodySize());
  for (const routes of SIGNED_IN_ONLY) app.route("/", routes(parts));
  return app;
}
