import { createHash, randomFillSync } from "node:crypto";

export { randomUUID } from "node:crypto";
export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };
export const CryptoEncoding = { HEX: "hex", BASE64: "base64" } as const;
export const getRandomValues = randomFillSync;

export async function digestStringAsync(
  _algorithm: string,
  text: string,
  { encoding = "hex" }: { encoding?: "hex" | "base64" } = {},
): Promise<string> {
  return createHash("sha256").update(text).digest(encoding);
}
