import { File, Paths } from "expo-file-system";

export const imagePicker = {
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

export const documentPicker = { getDocumentAsync: jest.fn() };

const image = {
  // The module always writes a file, also when only base64 is wanted.
  async saveAsync() {
    const saved = new File(Paths.cache, "manipulated.jpg");
    saved.create({ overwrite: true });
    return { uri: saved.uri, base64: "c21hbGw=" };
  },
  release() {},
};
const context = { resize: () => context, renderAsync: async () => image, release() {} };
export const imageManipulator = {
  ImageManipulator: { manipulate: (): object => context },
  SaveFormat: { JPEG: "jpeg" },
};
