import { hash } from "node:crypto";

/** The hashes that let a built page run its own inline scripts, and no others. */
export function inlineScriptHashes(html: string): string[] {
  return [...html.matchAll(/<script\b[^>]*>([\s\S]*?)<\/script>/gi)]
    .map(([, script]) => script)
    .filter((script) => script !== undefined && script !== "")
    .map((script) => `'sha256-${hash("sha256", script as string, "base64")}'`);
}

export function contentPolicy(scriptHashes: readonly string[]): string {
  return [
    "default-src 'self'",
    ["script-src 'self' 'wasm-unsafe-eval'", ...scriptHashes].join(" "),
    // react-native-web writes its style sheet at run time.
    "style-src 'self' 'unsafe-inline'",
    // Finds show pictures and previews from any site, and files from the device's own storage.
    "img-src 'self' https: http: blob: data:",
    "frame-src https: http: blob:",
    "media-src 'self' blob: data:",
    "font-src 'self' data:",
    "connect-src 'self' blob: data:",
    "worker-src 'self'",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ].join("; ");
}
