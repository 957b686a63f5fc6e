import { inertMime } from "@finds/core/uploads/fileTypes";
import type { ReactNode } from "react";
import type { DocumentProps } from "./viewers";

export function PageView({ url, height }: { url: string; height: number }): ReactNode {
  // Without allow-same-origin, even a link to this server can't reach the app's storage.
  return (
    <iframe
      src={url}
      title="Page preview"
      sandbox="allow-scripts"
      referrerPolicy="no-referrer"
      style={{ height, border: 0, background: "white" }}
    />
  );
}

export function DocumentView({ uri, file, height }: DocumentProps): ReactNode {
  if (inertMime(file.mime) !== "application/pdf" || !navigator.pdfViewerEnabled) return null;
  return (
    <iframe src={`${uri}#toolbar=0&view=FitH`} title="Document" style={{ height, border: 0 }} />
  );
}

export async function readText(uri: string): Promise<string> {
  return (await fetch(uri)).text();
}
