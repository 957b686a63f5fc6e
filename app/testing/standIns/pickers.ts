export const imagePicker = {
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
};

export const documentPicker = { getDocumentAsync: jest.fn() };

const image = { saveAsync: async () => ({ base64: "c21hbGw=" }), release() {} };
const context = { resize: () => context, renderAsync: async () => image, release() {} };
export const imageManipulator = {
  ImageManipulator: { manipulate: (): object => context },
  SaveFormat: { JPEG: "jpeg" },
};
