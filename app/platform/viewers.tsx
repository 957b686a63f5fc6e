import type { ShelvedFile } from "@finds/core/uploads/fileShelf";
import { File } from "expo-file-system";
import { startActivityAsync } from "expo-intent-launcher";
import type { ReactNode } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";
import { Button } from "@/components/ui/Button";
import { showToast } from "@/components/ui/Toast";

export interface DocumentProps {
  uri: string;
  file: ShelvedFile;
  height: number;
}

const GRANT_READ_URI_PERMISSION = 1;
const WEB_ADDRESS = /^(https?:|about:blank$)/;

export function PageView({ url, height }: { url: string; height: number }): ReactNode {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel="Page preview"
      // What the list leaves out is handed to other apps, which a page mustn't be able to open.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => WEB_ADDRESS.test(request.url)}
      setSupportMultipleWindows={false}
      nestedScrollEnabled
      startInLoadingState
      containerStyle={{ flex: 0, height }}
    />
  );
}

/** iOS draws PDFs and office files in a web view. Android's draws none, so another app does. */
export function DocumentView({ uri, file, height }: DocumentProps): ReactNode {
  if (Platform.OS === "android") {
    const view = (): Promise<unknown> =>
      startActivityAsync("android.intent.action.VIEW", {
        data: new File(uri).contentUri,
        type: file.mime,
        flags: GRANT_READ_URI_PERMISSION,
      }).catch(() => showToast("No app on this phone opens this kind of file."));
    return <Button variant="plain" icon="eye-outline" label="View" onPress={view} />;
  }
  return (
    <WebView
      source={{ uri }}
      accessibilityLabel="Document"
      originWhitelist={["file://*"]}
      allowingReadAccessToURL={uri}
      javaScriptEnabled={false}
      containerStyle={{ flex: 0, height }}
    />
  );
}

export function readText(uri: string): Promise<string> {
  return new File(uri).text();
}
