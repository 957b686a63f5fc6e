import { execFileSync } from "node:child_process";

interface Introspected {
  ios: { infoPlist: Record<string, unknown> };
  android: { manifest: { manifest: { "uses-permission": { $: Record<string, string> }[] } } };
}

const output = execFileSync(
  process.execPath,
  [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
  { cwd: __dirname, encoding: "utf8", env: { ...process.env, EXPO_OFFLINE: "1" } },
);
const { ios, android }: Introspected = JSON.parse(output)._internal.modResults;

test("iOS asks for five things, each with its reason, and runs nothing in the background", () => {
  const reasons = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
  expect(Object.fromEntries(reasons)).toEqual({
    NSCameraUsageDescription: expect.stringMatching(/^Finds .* take a photo/),
    NSContactsUsageDescription: expect.stringMatching(/^Finds .* invite/),
    NSLocationWhenInUseUsageDescription: expect.stringMatching(/^Finds .* save a place/),
    NSMicrophoneUsageDescription: expect.stringMatching(/^Finds .* record/),
    NSPhotoLibraryUsageDescription: expect.stringMatching(/^Finds .* pick/),
  });
  expect(ios.infoPlist.UIBackgroundModes ?? []).toEqual([]);
});

test("Android asks only for what is used", () => {
  const asked = android.manifest.manifest["uses-permission"]
    .filter(({ $ }) => $["tools:node"] !== "remove")
    .map(({ $ }) => [$["android:name"]?.split(".").pop(), $["android:maxSdkVersion"]].join(" "));
  expect(asked.map((name) => name.trim()).sort()).toEqual([
    "ACCESS_COARSE_LOCATION",
    "ACCESS_FINE_LOCATION",
    "INTERNET",
    "MODIFY_AUDIO_SETTINGS",
    "READ_CONTACTS",
    "READ_EXTERNAL_STORAGE 32",
    "RECORD_AUDIO",
    "VIBRATE",
    "WRITE_EXTERNAL_STORAGE 32",
  ]);
});
