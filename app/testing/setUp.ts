import AsyncStorage from "@react-native-async-storage/async-storage";
import { timeoutManager } from "@tanstack/react-query";
import { configure } from "@testing-library/react-native";
import { goOffline, SilentSocket, standInFetch } from "./standIns/network";
import { secrets } from "./standIns/secureStore";
import { databaseFiles } from "./standIns/sqlite";

jest.mock("expo-sqlite", () => require("./standIns/sqlite"));
jest.mock("expo-secure-store", () => require("./standIns/secureStore"));
jest.mock("expo-crypto", () => require("./standIns/crypto"));
jest.mock("expo-audio", () => require("./standIns/media").audio);
jest.mock("expo-video", () => require("./standIns/media").video);
jest.mock("expo-image-picker", () => require("./standIns/pickers").imagePicker);
jest.mock("expo-document-picker", () => require("./standIns/pickers").documentPicker);
jest.mock("expo-image-manipulator", () => require("./standIns/pickers").imageManipulator);
jest.mock("expo-intent-launcher", () => ({ startActivityAsync: jest.fn(async () => {}) }));
jest.mock("expo-share-intent", () => require("./standIns/shareSheet"));
jest.mock(
  "../../node_modules/expo-linking/build/ExpoLinking",
  () => require("./standIns/shareSheet").linking,
);
jest.mock(
  "@react-native-community/datetimepicker",
  () => require("./standIns/nativeViews").dateTimePicker,
);
jest.mock("react-native-webview", () => require("./standIns/nativeViews").webView);
// Metro sets where an export keeps its "use dom" pages.
jest.mock("expo/src/dom/base", () => ({ getBaseURL: () => "file:///android_asset/www.bundle" }));
jest.mock("@expo/dom-webview", () => require("./standIns/nativeViews").domWebView);
jest.mock("react-native-maps", () => require("./standIns/nativeViews").maps);
jest.mock("expo-contacts", () => require("./standIns/contacts"));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@shopify/flash-list", () => ({ FlashList: require("react-native").FlatList }));
jest.mock("@gorhom/bottom-sheet", () => {
  const library = require("@gorhom/bottom-sheet/mock");
  const { createElement, Fragment } = require("react");
  // The library's own stand-in draws no footer.
  class BottomSheetModal extends library.BottomSheetModal {
    render(): unknown {
      const { footerComponent: Footer } = this.props;
      return createElement(Fragment, null, super.render(), Footer && createElement(Footer));
    }
  }
  return {
    ...library,
    __esModule: true,
    BottomSheetModal,
    BottomSheetFooter: library.BottomSheetView,
  };
});

// Sync and queries update the screen by themselves, so tests wait with `findBy…`, not `act`.
const logError = console.error;
console.error = (...parts: unknown[]) => {
  if (!/not wrapped in act|not configured to support act/.test(String(parts[0])))
    logError(...parts);
};

// A cache's clean-up timers, minutes long, would keep Jest from ending.
timeoutManager.setTimeoutProvider({
  setTimeout: (task, delay) => setTimeout(task, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (task, delay) => setInterval(task, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  Object.assign(globalThis, { fetch: standInFetch, WebSocket: SilentSocket });
  goOffline();
  secrets.clear();
  databaseFiles.clear();
  await AsyncStorage.clear();
});
