import { createFind } from "@finds/core/device/actions/finds";
import type { FindFields } from "@finds/core/device/actions/finds";
import { createGroup } from "@finds/core/device/actions/groups";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import { Linking, Platform } from "react-native";
import { press } from "@/testing/gestures";
import { saveFileFind, textAt } from "@/testing/phoneFiles";
import { renderApp, signedInStore } from "@/testing/renderApp";
import { audio, audioPlayer } from "@/testing/standIns/media";

async function openFind(fields: FindFields): Promise<void> {
  const store = await signedInStore();
  const { id: groupId } = await createGroup(store, "Lisbon trip");
  await renderApp(`/finds/${(await createFind(store, { groupId, fields })).id}`);
}

async function openFile(name: string): Promise<void> {
  const find = await saveFileFind(await signedInStore(), name, "The bytes");
  await renderApp(`/finds/${find.id}`);
  await screen.findByRole("button", { name: "Open or share" });
}

test("a link takes a reaction, and its preview can't open other apps", async () => {
  await openFind({ type: "link", title: "Arc lamp", url: "https://example.com/lamp" });
  await press("👍");
  expect(await screen.findByText("👍 You")).toBeVisible();
  await press("👍 1");
  await waitFor(() => expect(screen.queryByText("👍 You")).toBeNull());

  expect(screen.queryByTestId("webView")).toBeNull();
  await press("Preview");
  const { source, onShouldStartLoadWithRequest: mayLoad } = screen.getByTestId("webView").props;
  expect(source).toEqual({ uri: "https://example.com/lamp" });
  expect(mayLoad({ url: "https://example.com/next" })).toBe(true);
  expect(mayLoad({ url: "finds://share?text=x" })).toBe(false);
});

test("a place shows its pin on the bundled tiles", async () => {
  await openFind({ type: "place", title: "Belém", lat: 38.69, lng: -9.21 });
  if (Platform.OS === "android") {
    const map = await screen.findByTestId("domWebView");
    const { props, names } = map.props.injectedJavaScriptObject.initialProps;
    expect(props.position).toEqual({ lat: 38.69, lng: -9.21 });
    expect(names).toEqual(["townsIn"]);
    return;
  }
  const template: string = (await screen.findByTestId("tiles")).props.urlTemplate;
  expect(template.startsWith(Paths.cache.uri)).toBe(true);
  expect(new File(template.replace("{z}-{x}-{y}", "5-15-12")).textSync()).toContain("PNG");
  const pin = { latitude: 38.69, longitude: -9.21 };
  expect(screen.getByTestId("marker").props.coordinate).toEqual(pin);
  await fireEvent(screen.getByTestId("mapKit"), "mapReady");
  expect(await screen.findByText("Lisbon")).toBeVisible();
});

test("a contact offers a call", async () => {
  const contactJson = JSON.stringify({ name: "Rui", phones: ["+351 912 345 678"], emails: [] });
  await openFind({ type: "contact", title: "Guide", contactJson });
  const openURL = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  await press(/912 345 678/);
  expect(openURL).toHaveBeenCalledWith("tel:+351912345678");
});

test("a photo, offline, is shown from the app's own copy", async () => {
  await openFile("tram 28.jpg");
  const [source] = [screen.getByLabelText("tram 28.jpg").props.source].flat();
  expect(source.uri.startsWith(Paths.document.uri)).toBe(true);
  expect(textAt(source.uri)).toBe("The bytes");
});

test("a video has a player", async () => {
  await openFile("clip.mp4");
  expect(textAt(screen.getByTestId("video").props.player.source.uri)).toBe("The bytes");
});

test("audio plays, in silent mode too", async () => {
  await openFile("fado.mp3");
  expect(textAt(audio.useAudioPlayer.mock.lastCall?.[0].uri ?? "")).toBe("The bytes");
  await press("Play");
  await waitFor(() => expect(audioPlayer.play).toHaveBeenCalled());
  expect(audio.setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test("text is shown in place", async () => {
  await openFile("notes.txt");
  expect(await screen.findByText("The bytes")).toBeVisible();
});

test("a PDF is drawn without scripts on iOS, and goes to a viewer on Android", async () => {
  await openFile('旅程 "final".pdf');
  if (Platform.OS === "ios") {
    const { source, javaScriptEnabled } = screen.getByTestId("webView").props;
    expect([textAt(source.uri), javaScriptEnabled]).toEqual(["The bytes", false]);
    return;
  }
  await press("View");
  expect(startActivityAsync).toHaveBeenCalledWith(
    "android.intent.action.VIEW",
    expect.objectContaining({ type: "application/pdf", flags: 1 }),
  );
});
