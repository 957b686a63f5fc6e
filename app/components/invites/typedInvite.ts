export interface TypedInvite {
  code: string;
  /** The server that a link points to. */
  origin?: string;
}

/** Reads a code in any case and spacing, a link, or the whole message that the link came in. */
export function readTypedInvite(typed: string): TypedInvite | null {
  const text = typed.normalize("NFKC");
  const [, origin, linked] = /(https?:\/\/[^\s/]+)?\/join\/(\w+)/i.exec(text) ?? [];
  const code = (linked ?? text).replace(/[\s\p{Pd}\p{Cf}]/gu, "").toUpperCase();
  return /^[A-Z\d]{8}$/.test(code) ? { code, origin: origin?.toLowerCase() } : null;
}
