import { box, element, fill, notice } from "./elements";
import type { Child } from "./elements";

/** A fault that belongs beside the field of this name. */
export class FieldError extends Error {
  readonly field: string;

  constructor(field: string, message: string) {
    super(message);
    this.field = field;
  }
}

export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

export const labelled = (label: string, control: HTMLElement): HTMLLabelElement =>
  element("label", { className: "field" }, element("span", {}, label), control);

function showError(form: HTMLFormElement, error: unknown): void {
  const control = error instanceof FieldError ? form.elements.namedItem(error.field) : null;
  const message = Object.assign(notice("danger", messageOf(error)), { id: "form-error" });
  if (control instanceof HTMLElement) {
    control.setAttribute("aria-invalid", "true");
    control.setAttribute("aria-describedby", message.id);
    control.closest(".fields > *")?.after(message);
    control.focus();
  } else {
    form.querySelector("footer")?.prepend(message);
  }
  message.scrollIntoView({ block: "nearest" });
}

function clearError(form: HTMLFormElement): void {
  form.querySelector("#form-error")?.remove();
  form.querySelector("[aria-invalid]")?.removeAttribute("aria-invalid");
}

interface FormParts {
  fields: Child[];
  action: string;
  busyAction: string;
  otherAction?: Child;
  /** Whatever it throws is shown, and the fields keep their text. */
  submit: () => Promise<void>;
}

/** A form that Enter sends from any field, once at a time. */
export function form({
  fields,
  action,
  busyAction,
  otherAction,
  submit,
}: FormParts): HTMLFormElement {
  const main = element("button", { className: "main" }, action);
  const footer = element("footer", {}, main, otherAction);
  const created = element("form", { noValidate: true }, box("fields", ...fields), footer);

  created.onsubmit = async (event) => {
    event.preventDefault();
    if (main.disabled) return;
    clearError(created);
    main.disabled = true;
    fill(main, busyAction);
    await submit().catch((error: unknown) => showError(created, error));
    main.disabled = false;
    fill(main, action);
  };
  created.addEventListener("input", () => clearError(created));
  created.onkeydown = (event) => {
    if (event.key !== "Enter" || event.shiftKey || event.isComposing) return;
    if (!(event.target instanceof HTMLTextAreaElement)) return;
    event.preventDefault();
    created.requestSubmit();
  };
  return created;
}
