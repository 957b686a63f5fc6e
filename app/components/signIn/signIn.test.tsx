import { createHash } from "node:crypto";
import { createGroup } from "@finds/core/device/actions/groups";
import { countPending } from "@finds/core/device/outbox";
import type { User } from "@finds/core/records/types";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { readAccount } from "@/device/account";
import { press, type } from "@/testing/gestures";
import { newUser, renderApp, SERVER_URL, signedInStore } from "@/testing/renderApp";
import { answer, refusal } from "@/testing/standIns/network";
import { databaseFiles } from "@/testing/standIns/sqlite";
import { remember } from "./remembered";
import { readSignInLink } from "./signInLink";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  AppleAuthenticationButton: require("react-native").Pressable,
  signInAsync: jest.fn(),
}));

const sha256 = (text: unknown): string => createHash("sha256").update(String(text)).digest("hex");

function proven(user: User = newUser("Ana"), isNewAccount = false): object {
  const times = { serverTime: Date.now(), expiresAt: Date.now() + 3_600_000 };
  const tokens = { sessionToken: "new session", refreshToken: "new refresh" };
  return { ...times, ...tokens, user, device: { id: "device" }, isNewAccount };
}

beforeEach(() => {
  answer("GET /auth/methods", () => ({
    apple: { clientIds: ["app"] },
    google: { web: null, ios: "ios-client", android: "android-client" },
    demo: false,
  }));
  answer("POST /auth/email", ({ body }) => ({ sentTo: body.email, printed: false }));
});

async function signInByEmail(): Promise<void> {
  await type("Email address", "ana@example.org");
  await press("Send code");
  await type("Code", "123456");
  await press("Sign in");
}

test("an invite fills in the server, and continues after sign-in", async () => {
  const verify = answer("POST /auth/verify", () => proven(newUser("ana"), true));
  answer("GET /invites/ABCD2345", () => ({ groupName: "Lisbon trip" }));
  await renderApp(`/join/ABCD2345?server=${encodeURIComponent(SERVER_URL)}`);
  expect(await screen.findByLabelText("Server address")).toHaveDisplayValue(SERVER_URL);
  await press("Continue");
  await signInByEmail();
  await type("Name", "Ana");
  await press("Continue");

  expect(await screen.findByText("Lisbon trip")).toBeVisible();
  const body = { email: "ana@example.org", code: "123456", platform: Platform.OS };
  expect(verify.mock.calls[0]?.[0].body).toEqual(body);
  expect(await readAccount()).toMatchObject({
    serverUrl: SERVER_URL,
    session: { refreshToken: "new refresh" },
  });
});

test("a mistyped server and a refusal are each explained", async () => {
  answer("POST /auth/email", () => refusal(429, "rate_limited", "Try again in a minute."));
  await renderApp("/");
  await type("Server address", "not an address");
  await press("Continue");
  expect(await screen.findByText(/Server address must be like/)).toBeVisible();
  await type("Server address", "finds.test");
  await press("Continue");
  await type("Email address", "ana@example.org");
  await press("Send code");
  expect(await screen.findByText("Try again in a minute.")).toBeVisible();
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue("ana@example.org");
});

test("a mailed link handed over by the browser signs in at its server", async () => {
  const verify = answer("POST /auth/verify", () => proven());
  await renderApp(`/sign-in?token=secret&server=${encodeURIComponent(SERVER_URL)}`);
  await press("Sign in");
  expect(await screen.findByText("Create your first group")).toBeVisible();
  expect(verify.mock.calls[0]?.[0]).toMatchObject({ body: { token: "secret" } });
});

test("a 401 returns to Sign-in and keeps the queue", async () => {
  const ana = newUser("Ana");
  await createGroup(await signedInStore(ana), "Lisbon trip");
  await remember({ serverUrl: SERVER_URL });
  const ended = refusal(401, "unauthorised", "Sign in.");
  answer("POST /sync/push", () => ended);
  answer("POST /auth/refresh", () => ended);
  await renderApp("/");
  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(await readAccount()).toBeNull();

  answer("POST /sync/push", () => Promise.reject(new TypeError("Network request failed")));
  answer("POST /auth/verify", () => proven(ana));
  await signInByEmail();
  expect(await screen.findByText("Offline · 1 pending")).toBeVisible();
});

test("sign-out warns, then removes the session and the database", async () => {
  const store = await signedInStore();
  await createGroup(store, "Lisbon trip");
  await renderApp("/profile");
  await press("Sign out");
  expect(await screen.findByText(/1 change hasn't reached the server/)).toBeVisible();
  expect(await countPending(store.db)).toBe(1);
  await press("Sign out anyway");
  await waitFor(() => expect(databaseFiles.size).toBe(0));
  expect(await readAccount()).toBeNull();
});

test("Google's code is exchanged with PKCE, and its token sent with the nonce", async () => {
  let asked = new URLSearchParams();
  jest.mocked(openAuthSessionAsync).mockImplementation(async (address, back) => {
    asked = new URL(address).searchParams;
    return { type: "success", url: `${back}?code=granted&state=${asked.get("state")}` };
  });
  const exchange = answer("POST /token", () => ({ access_token: "a", id_token: "identity" }));
  const oauth = answer("POST /auth/oauth", () => proven());
  await remember({ serverUrl: SERVER_URL });
  await renderApp("/");
  await press("Continue with Google");
  await screen.findByText("Create your first group");

  const { provider, idToken, nonce } = oauth.mock.calls[0]?.[0].body ?? {};
  expect([provider, idToken]).toEqual(["google", "identity"]);
  expect(asked.get("nonce")).toBe(sha256(nonce));
  expect(asked.get("client_id")).toBe(`${Platform.OS}-client`);
  const verifier = String(exchange.mock.calls[0]?.[0].body.code_verifier);
  expect(asked.get("code_challenge")).toBe(
    createHash("sha256").update(verifier).digest("base64url"),
  );
});

test("Apple is offered on iOS only, and passes on the name", async () => {
  const fullName = { givenName: "Ana", familyName: "Silva" };
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: "identity", fullName } as never);
  const oauth = answer("POST /auth/oauth", () => proven());
  await remember({ serverUrl: SERVER_URL });
  await renderApp("/");
  await screen.findByText("Continue with Google");
  const apple = screen.queryByTestId("apple-button");
  expect(apple !== null).toBe(Platform.OS === "ios");
  if (!apple) return;

  await fireEvent.press(apple);
  await screen.findByText("Create your first group");
  const { nonce, ...proof } = oauth.mock.calls[0]?.[0].body ?? {};
  expect(proof).toMatchObject({ provider: "apple", idToken: "identity", displayName: "Ana Silva" });
  expect(jest.mocked(signInAsync).mock.calls[0]?.[0]?.nonce).toBe(sha256(nonce));
});

test.each(["https://other.test", "//other.test", "/\\other.test"])(
  "sign-in never continues to %s",
  (next) => expect(readSignInLink({ next }).next).toBeUndefined(),
);
