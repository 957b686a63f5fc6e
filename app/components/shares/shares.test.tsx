import { createCollection } from "@finds/core/device/actions/collections";
import { createGroup } from "@finds/core/device/actions/groups";
import type { DeviceStore } from "@finds/core/device/store";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { AppState, Platform } from "react-native";
import { redirectSystemPath } from "@/app/+native-intent";
import { remember } from "@/components/signIn/remembered";
import { press, type } from "@/testing/gestures";
import { fileAt } from "@/testing/phoneFiles";
import { newUser, renderApp, SERVER_URL, signedInStore } from "@/testing/renderApp";
import { answer } from "@/testing/standIns/network";
import { secrets } from "@/testing/standIns/secureStore";
import { deliver } from "@/testing/standIns/shareSheet";

const PAGE = "https://maps.example.com/@38.69,-9.21,17z";
const ana = newUser("Ana");
let store: DeviceStore;
const savedFinds = () => store.db.selectFrom("finds").selectAll().execute();

function sharePage(): void {
  const meta = { title: "Belém tower" };
  if (Platform.OS === "android") deliver({ type: "text", text: PAGE, meta });
  else deliver({ type: "weburl", weburls: [{ url: PAGE, meta: JSON.stringify(meta) }] });
}

function sharedFile(fileName: string, content: string, mimeType: string | null): object {
  const about = { fileName, mimeType, fileSize: content.length };
  if (Platform.OS === "ios") return { ...about, path: fileAt(fileName, content) };
  const contentUri = fileAt(`content://documents/${encodeURIComponent(fileName)}`, content);
  return { ...about, contentUri, filePath: `/storage/emulated/0/${fileName}` };
}

/** The system ends the process: storage stays, and no screen's clean-up reaches it. */
async function killApp(): Promise<void> {
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  await screen.unmount();
  await new Promise(setImmediate);
  await AsyncStorage.multiSet(stored.map(([key, value]) => [key, value ?? ""]));
}

beforeEach(async () => {
  store = await signedInStore(ana);
  const group = await createGroup(store, "Lisbon trip");
  await createCollection(store, { groupId: group.id, parentId: null, name: "Sights" });
});

test("a share to the running app opens prefilled, and saves to the chosen collection", async () => {
  await renderApp("/");
  await screen.findByText("Lisbon trip");
  sharePage();
  expect(await screen.findByDisplayValue(PAGE)).toBeVisible();
  await press(/^Save to/);
  await fireEvent.press(await screen.findByText("Sights"));
  await screen.findByRole("button", { name: "Save to Sights, Lisbon trip" });
  await press("Save");
  await screen.findByText("1 find");
  expect(await savedFinds()).toMatchObject([{ url: PAGE, title: "Belém tower", source: "share" }]);
  expect(await store.db.selectFrom("findCollections").selectAll().execute()).toHaveLength(1);
});

test("a share while closed and signed out opens after sign-in", async () => {
  secrets.clear();
  await remember({ serverUrl: SERVER_URL });
  const times = { serverTime: Date.now(), expiresAt: Date.now() + 3_600_000 };
  const session = { ...times, sessionToken: "s", refreshToken: "r", device: { id: "device" } };
  answer("GET /auth/methods", () => ({ apple: null, google: null, demo: false }));
  answer("POST /auth/email", ({ body }) => ({ sentTo: body.email, printed: false }));
  answer("POST /auth/verify", () => ({ ...session, user: ana, isNewAccount: false }));
  sharePage();
  await renderApp("/");
  await type("Email address", "ana@example.org");
  await press("Send code");
  await type("Code", "123456");
  await press("Sign in");
  expect(await screen.findByDisplayValue(PAGE)).toBeVisible();
});

test("a share outlives the background, and the process dying there", async () => {
  const subscribe = jest.spyOn(AppState, "addEventListener").mockClear();
  sharePage();
  await renderApp("/");
  await type("Note", "At sunset");
  for (const state of ["background", "active"] as const) {
    for (const [event, listener] of subscribe.mock.calls) {
      if (event === "change") listener(state);
    }
  }
  expect(await screen.findByLabelText("Note")).toHaveDisplayValue("At sunset");
  await killApp();
  await renderApp("/");
  expect(await screen.findByDisplayValue(PAGE)).toBeVisible();
});

test("a share delivered again after the process died makes one find", async () => {
  sharePage();
  await renderApp("/");
  await press("Save");
  await screen.findByText("1 find");
  await killApp();
  sharePage();
  await renderApp("/");
  expect(await screen.findByText("You've already saved this")).toBeVisible();
  expect(await savedFinds()).toHaveLength(1);
});

test("several files are saved in turn, past one that can't be read", async () => {
  const gone = { fileName: "gone.pdf", contentUri: "content://documents/gone" };
  const files = [sharedFile("Plan #2 [50%].pdf", "plan", null), gone];
  deliver({ type: "file", files: [...files, sharedFile("tram.jpg", "pixels", "image/jpeg")] });
  await renderApp("/");
  await screen.findByText("2 more after this one");
  if (Platform.OS === "android") new File("content://documents/tram.jpg").delete();
  await press("Save");
  await press("Skip it");
  await screen.findByText("tram.jpg");
  await press("Save");
  await screen.findByText("2 finds");
  expect(await savedFinds()).toMatchObject([
    { type: "document", title: "Plan #2 [50%].pdf" },
    { type: "photo", title: "tram.jpg" },
  ]);
});

test("a share with nothing in it says so", async () => {
  deliver({ type: "text", text: null });
  await renderApp("/");
  expect(await screen.findByText(/couldn't be shared/)).toBeVisible();
});

test("only the system's own links are kept from the router", () => {
  const route = (path: string): string | null => redirectSystemPath({ path, initial: false });
  expect(route("finds://dataUrl=findsShareKey?nonce=1#weburl")).toBeNull();
  expect(route("org.example.finds:/oauthredirect?code=1")).toBeNull();
  const link = "finds://share?url=https://example.com/oauthredirect";
  expect(route(link)).toBe(link);
});
