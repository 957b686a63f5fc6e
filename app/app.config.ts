import type { ExpoConfig } from "expo/config";
import { palettes } from "../core/look/tokens.ts";
import { version } from "./package.json";

const appId = process.env.FINDS_APP_ID ?? "org.example.finds";
const { light, dark } = palettes;

const REASONS = {
  camera: "Finds uses the camera when you take a photo or video to add to a group.",
  photos: "Finds opens your photos so that you can pick one to add to a group.",
  microphone: "Finds uses the microphone when you record audio or video to add to a group.",
  contacts: "Finds shows your contacts so that you can invite one, or save one to a group.",
  location:
    "Finds uses your location to save a place, search nearby, or tag where you found something.",
};

const config: ExpoConfig = {
  name: "Finds",
  slug: "finds",
  version,
  // Google's sign-in returns to the second.
  scheme: ["finds", appId],
  icon: "./assets/icon.png",
  userInterfaceStyle: "automatic",
  updates: { enabled: false },
  ios: { bundleIdentifier: appId, supportsTablet: true, usesAppleSignIn: true },
  android: {
    package: appId,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptiveIcon.png",
      monochromeImage: "./assets/adaptiveIcon.png",
      backgroundColor: light.accent,
    },
    // The libraries' plugins and Expo's template ask for these, and nothing here uses them.
    blockedPermissions: [
      "android.permission.WRITE_CONTACTS",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
  },
  web: { output: "single", favicon: "./assets/logo.png" },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/logo.png",
        imageWidth: 112,
        backgroundColor: light.background,
        dark: { backgroundColor: dark.background },
      },
    ],
    "expo-apple-authentication",
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-contacts", { contactsPermission: REASONS.contacts }],
    [
      "expo-image-picker",
      {
        cameraPermission: REASONS.camera,
        photosPermission: REASONS.photos,
        microphonePermission: REASONS.microphone,
      },
    ],
    ["expo-audio", { microphonePermission: REASONS.microphone, enableBackgroundPlayback: false }],
    [
      "expo-location",
      {
        locationWhenInUsePermission: REASONS.location,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-share-intent",
      {
        iosActivationRules: {
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
          NSExtensionActivationSupportsImageWithMaxCount: 10,
          NSExtensionActivationSupportsMovieWithMaxCount: 10,
          NSExtensionActivationSupportsFileWithMaxCount: 10,
        },
        androidIntentFilters: ["text/*", "*/*"],
        androidMultiIntentFilters: ["*/*"],
      },
    ],
  ],
};

export default config;
