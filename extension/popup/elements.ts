type Tag = keyof HTMLElementTagNameMap;
export type Child = Node | string | null | false | undefined;

const present = (children: Child[]): (Node | string)[] =>
  children.filter((child): child is Node | string => Boolean(child));

/** Strings become text nodes, so nothing from a page or a person is read as HTML. */
export function element<Name extends Tag>(
  tag: Name,
  properties: Partial<HTMLElementTagNameMap[Name]>,
  ...children: Child[]
): HTMLElementTagNameMap[Name] {
  const created = Object.assign(document.createElement(tag), properties);
  created.append(...present(children));
  return created;
}

export function fill(parent: Element, ...children: Child[]): void {
  parent.replaceChildren(...present(children));
}

export const box = (className: string, ...children: Child[]): HTMLDivElement =>
  element("div", { className }, ...children);

export const quiet = (...children: Child[]): HTMLParagraphElement =>
  element("p", { className: "quiet" }, ...children);

export function button(
  label: string,
  onclick: () => unknown,
  className = "plain",
): HTMLButtonElement {
  return element("button", { type: "button", className, onclick }, label);
}

export function link(label: string, href: string, className = ""): HTMLAnchorElement {
  return element("a", { href, className, target: "_blank", rel: "noreferrer" }, label);
}

export function notice(tone: "info" | "danger", ...children: Child[]): HTMLParagraphElement {
  const role = tone === "danger" ? "alert" : "status";
  return element("p", { className: `notice ${tone}`, role }, ...children);
}

export function header(title: string, action?: Child): HTMLElement {
  const icon = element("img", { src: "/icon/96.png", alt: "" });
  return element("header", {}, icon, element("h1", {}, title), action);
}

export function showScreen(...children: Child[]): void {
  fill(document.body, ...children);
  document.querySelector<HTMLElement>("[autofocus]")?.focus();
}

export const listNames = (names: string[]): string => new Intl.ListFormat("en").format(names);
