/** A member's own picture is on the device already, and a cached copy would outlive its find. */
export const cachePolicyFor = (uri: string): "memory-disk" | "memory" =>
  /^https?:/i.test(uri) ? "memory-disk" : "memory";
