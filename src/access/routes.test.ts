import { afterAll, expect, test } from "bun:test";
import { createApp } from "../app";
import { noRateLimits } from "../middleware/rateLimiter";
import { startSignInDesk } from "../testing/signInDesk";
import { isInGroup, PAGE, ROLES, sceneFor, SECRET, uploadForm } from "./testing/scene";
import type { ByRole, Scene } from "./testing/scene";

const server = await startSignInDesk({ limiter: noRateLimits });
afterAll(() => server.stop());

/** A status, with the error's code where the status has several. */
type Outcome = number | `403 ${"forbidden" | "not_a_member"}`;

interface Row {
  expected: ByRole<Outcome>;
  /** What fills the route's parameter, its query and its body. */
  request?: (scene: Scene) => { parameter?: string; query?: string; body?: unknown };
  /** Its reply shows members the group's content. Other people's replies never do. */
  shows?: true;
  /** Holding the invite's code is what lets someone see the group's name. */
  showsAnyone?: true;
}

const FORBIDDEN = "403 forbidden";
const OUT = "403 not_a_member";
const anyone = (status: number): ByRole<Outcome> => [
  status,
  status,
  status,
  status,
  status,
  status,
];
const signedIn = (status: number): ByRole<Outcome> => [status, status, status, status, status, 401];
const members: ByRole<Outcome> = [200, 200, 200, OUT, OUT, 401];
const body =
  (sent: object): Row["request"] =>
  () => ({ body: { platform: "web", ...sent } });

const ROUTES: Record<string, Row | Row[]> = {
  "GET /health": { expected: anyone(200) },
  "GET /socket": { expected: anyone(400) },
  "GET /auth/methods": { expected: anyone(200) },
  "POST /auth/email": { expected: anyone(200), request: body({ email: "ana@example.org" }) },
  "POST /auth/phone": { expected: anyone(200), request: body({ phone: "+351912345678" }) },
  "POST /auth/verify": { expected: anyone(400), request: body({ token: "unknown" }) },
  "POST /auth/oauth": {
    expected: anyone(400),
    request: body({ provider: "apple", idToken: "a.b.c", nonce: "n" }),
  },
  "POST /auth/refresh": { expected: anyone(401), request: body({ refreshToken: "unknown" }) },
  "GET /account": { expected: signedIn(200) },
  "DELETE /account": { expected: signedIn(204) },
  "GET /devices": { expected: signedIn(200) },
  "DELETE /devices/:id": {
    expected: [404, 204, 404, 204, 404, 401],
    request: ({ author }) => ({ parameter: author.session.device.id }),
  },
  "POST /groups/:id/invites": {
    expected: [200, FORBIDDEN, FORBIDDEN, OUT, OUT, 401],
    request: ({ groupId }) => ({ parameter: groupId }),
  },
  "GET /invites/:code": {
    expected: signedIn(200),
    request: ({ inviteCode }) => ({ parameter: inviteCode }),
    showsAnyone: true,
  },
  "POST /invites/:code/join": {
    expected: signedIn(200),
    request: ({ inviteCode }) => ({ parameter: inviteCode }),
  },
  "POST /sync/push": {
    expected: signedIn(200),
    request: ({ records }) => ({
      body: { changes: [{ table: "finds", record: { id: records.finds.id } }] },
    }),
    shows: true,
  },
  "GET /sync/pull": { expected: signedIn(200), shows: true },
  "POST /search": [
    { expected: signedIn(200), request: () => ({ body: {} }), shows: true },
    {
      expected: members,
      request: ({ groupId }) => ({ body: { groupIds: [groupId] } }),
      shows: true,
    },
  ],
  "POST /files": {
    expected: [FORBIDDEN, 200, FORBIDDEN, OUT, OUT, 401],
    request: ({ records }) => ({ body: uploadForm(records.files) }),
  },
  "GET /files/:id": {
    expected: members,
    request: ({ records }) => ({ parameter: records.files.id }),
    shows: true,
  },
  "GET /meta": { expected: signedIn(400), request: () => ({ query: "?url=not-a-link" }) },
  "GET /places": { expected: signedIn(200), request: () => ({ query: "?q=Reykjavik" }) },
  "GET /saving/groups": { expected: signedIn(200), shows: true },
  "POST /saving/check": {
    expected: signedIn(200),
    request: () => ({ body: { url: PAGE } }),
    shows: true,
  },
};

test("every route has a row", () => {
  const routes = createApp(server.parts).routes.filter(({ method }) => method !== "ALL");
  expect(new Set(routes.map(({ method, path }) => `${method} ${path}`))).toEqual(
    new Set(Object.keys(ROUTES)),
  );
});

for (const [route, rows] of Object.entries(ROUTES)) {
  const [method = "", pattern = ""] = route.split(" ");
  for (const row of [rows].flat()) {
    test.each(ROLES.map((role, index) => [role, row.expected[index]] as const))(
      `${route} as %s: %p`,
      async (role, expected) => {
        const scene = await sceneFor(server, role);
        const { parameter = "", query = "", body } = row.request?.(scene) ?? {};
        const response = await scene.caller.call(
          method,
          pattern.replace(/:\w+/, parameter) + query,
          body,
        );
        const text = await response.text();
        const outcome =
          response.status === 403 ? `403 ${JSON.parse(text).error.code}` : response.status;
        expect<unknown>(outcome).toBe(expected);

        const hasContent = text.includes(SECRET) || text.includes(scene.records.finds.id);
        expect(hasContent).toBe(
          Boolean(response.ok && (row.showsAnyone || (row.shows && isInGroup(role)))),
        );
        if (scene.person !== scene.author)
          expect(text).not.toContain(`${scene.author.session.user.displayName}@`);
        if (!response.ok) await scene.expectUnchanged();
      },
    );
  }
}
