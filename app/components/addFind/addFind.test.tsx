import { createGroup } from "@finds/core/device/actions/groups";
import type { DeviceStore } from "@finds/core/device/store";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { press, type } from "@/testing/gestures";
import { fileAt } from "@/testing/phoneFiles";
import { renderApp, signedInStore } from "@/testing/renderApp";
import { Contact, requestPermissionsAsync } from "@/testing/standIns/contacts";
import { audio, recorder } from "@/testing/standIns/media";
import { answer } from "@/testing/standIns/network";
import { documentPicker, imagePicker } from "@/testing/standIns/pickers";

let store: DeviceStore;
const savedFinds = () => store.db.selectFrom("finds").selectAll().execute();
const savedFiles = () => store.db.selectFrom("files").selectAll().execute();

async function startAdding(kind: string): Promise<void> {
  store = await signedInStore();
  const group = await createGroup(store, "Lisbon trip");
  await renderApp(`/groups/${group.id}?segment=finds`);
  await press("Add");
  await fireEvent.press(await screen.findByText(kind));
}

async function save(): Promise<void> {
  await press("Save");
  expect(await screen.findByText("1 find")).toBeVisible();
}

afterEach(() => jest.restoreAllMocks());

test("a link fills in from its page, keeps what was typed, and shows as pending", async () => {
  const page = { title: "Arc lamp", imageUrl: null, brand: "Acme", priceMinor: 4000 };
  answer("GET /meta", () => ({ ...page, currency: "EUR" }));
  await startAdding("Link");
  await type("Brand", "Own make");
  await fireEvent.changeText(screen.getByPlaceholderText("https://"), " Example.com/lamp ");
  await screen.findByDisplayValue("Arc lamp");
  await save();
  expect(await screen.findByText("Pending")).toBeVisible();
  expect(await savedFinds()).toMatchObject([
    { ...page, brand: "Own make", url: "https://example.com/lamp", currency: "EUR" },
  ]);
});

test("with the camera refused, the gallery still gives a photo, even a HEIC with no type", async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const asset = { uri: fileAt("7F3A.heic", "pixels"), fileName: "IMG_1.HEIC", mimeType: "" };
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });
  await startAdding("Photo");
  await press("Use the camera");
  expect(await screen.findByText(/may not use the camera.*your gallery/)).toBeVisible();
  await press("Choose from gallery");
  await screen.findByText("6 bytes");
  await save();
  expect(await savedFiles()).toMatchObject([
    { name: "IMG_1.HEIC", mime: "image/heic", thumbnail: expect.stringMatching(/^data:image/) },
  ]);
});

test("a video comes from the camera, after a cancelled try", async () => {
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  const asset = { uri: fileAt("clip.mov", "frames"), fileName: null };
  imagePicker.launchCameraAsync
    .mockResolvedValueOnce({ canceled: true, assets: null })
    .mockResolvedValueOnce({ assets: [asset] });
  await startAdding("Video");
  await press("Use the camera");
  await press("Use the camera");
  await screen.findByText("clip.mov");
  await save();
  expect(imagePicker.launchCameraAsync).toHaveBeenLastCalledWith({ mediaTypes: ["videos"] });
  expect(await savedFiles()).toMatchObject([{ mime: "video/quicktime", sizeBytes: 6 }]);
});

test("a file that is too large or unreadable is refused, and nothing is saved", async () => {
  documentPicker.getDocumentAsync
    .mockResolvedValueOnce({ assets: [{ uri: "file:///gone.pdf", name: "gone.pdf" }] })
    .mockResolvedValueOnce({ assets: [{ uri: fileAt("film.zip", ""), name: "film.zip" }] });
  await startAdding("Document");
  await press("Choose a file");
  expect(await screen.findByText(/That file can't be read/)).toBeVisible();
  jest.spyOn(Object.getPrototypeOf(File.prototype), "size", "get").mockReturnValue(150 * 2 ** 20);
  await press("Choose a file");
  expect(await screen.findByText("File too large")).toBeVisible();
  await press("Save");
  expect([await savedFinds(), await savedFiles()]).toEqual([[], []]);
});

test("the recorder explains a refusal, and records once it is allowed", async () => {
  audio.requestRecordingPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  recorder.uri = fileAt("recording-1.m4a", "sound");
  await startAdding("Audio");
  await press("Record");
  expect(await screen.findByText(/may not use the microphone.*audio file/)).toBeVisible();
  expect(recorder.record).not.toHaveBeenCalled();
  await press("Record");
  await press("Stop recording 0:03");
  await screen.findByText("5 bytes");
  await save();
  expect(audio.setAudioModeAsync).toHaveBeenLastCalledWith({ allowsRecording: false });
  expect(await savedFiles()).toMatchObject([
    { name: expect.stringMatching(/^Recording .*\.m4a$/), mime: "audio/mp4" },
  ]);
});

test("a contact comes from the picker", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  const details = { fullName: "Rui Costa", phones: [{ number: "+351 912 345 678" }, {}] };
  Contact.presentPicker.mockResolvedValue({ getDetails: async () => details });
  await startAdding("Contact");
  await press("Choose from contacts");
  await screen.findByDisplayValue("Rui Costa");
  await save();
  const contact = { name: "Rui Costa", phones: ["+351 912 345 678"], emails: [] };
  expect(await savedFinds()).toMatchObject([{ contactJson: JSON.stringify(contact) }]);
});

test("with contacts refused, the details can be typed", async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await startAdding("Contact");
  await press("Choose from contacts");
  expect(await screen.findByText(/may not use the contacts.*type the details/)).toBeVisible();
  await type("Name", "Rui");
  await press("Save");
  await waitFor(async () => expect(await savedFinds()).toMatchObject([{ title: "Rui" }]));
});
