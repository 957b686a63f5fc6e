import punycode from "punycode/";

const LOOKALIKE_SCRIPTS = /[\u0370-\u03FF\u0400-\u052F]/;

/** "xn--mnchen-3ya.de" as "münchen.de". A name that could pass for another keeps its ASCII form. */
export function readableDomain(domain: string): string {
  try {
    const readable = punycode.toUnicode(domain);
    const mixesScripts = readable
      .split(".")
      .some((label) => /[a-z]/.test(label) && LOOKALIKE_SCRIPTS.test(label));
    return mixesScripts || punycode.toASCII(readable) !== domain ? domain : readable;
  } catch {
    return domain;
  }
}
