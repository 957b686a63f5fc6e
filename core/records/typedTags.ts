/** Tags as people type them: "gift, rainy day" or "#gift #hall". */
export function parseTags(typed: string): string[] {
  return typed
    .split(/[,，、\n]|(?:^|\s)#/)
    .map((tag) => tag.trim().replace(/^#/, ""))
    .filter(Boolean);
}
