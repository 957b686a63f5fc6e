import type { SavingGroup } from "@finds/core/links/saving";
import type { Choice } from "../account/stored";
import { box, element, fill } from "./elements";

export interface Destinations {
  element: HTMLElement;
  /** What is ticked now. */
  choice(): Choice;
  /** Lists these groups, keeping the ticks that still apply. */
  show(groups: SavingGroup[], choice: Choice): void;
}

function tickRow(name: string, id: string, checked: boolean, depth: number): HTMLLabelElement {
  const tick = element("input", { type: "checkbox", value: id, checked });
  const row = element("label", { className: "tick" }, tick, element("span", {}, name));
  row.style.setProperty("--depth", String(depth));
  return row;
}

/** The style sheet shows a group's collections only while the group is ticked. */
function groupRows({ id, name, collections }: SavingGroup, chosen?: string[]): HTMLElement {
  const rows = collections.map((collection) =>
    tickRow(
      collection.name,
      collection.id,
      chosen?.includes(collection.id) ?? false,
      collection.depth + 1,
    ),
  );
  const group = box("group", tickRow(name, id, chosen !== undefined, 0), ...rows);
  return Object.assign(group, { role: "group", ariaLabel: name });
}

export function destinations(): Destinations {
  const list = box("groups");
  let listed = "";
  return {
    element: element("fieldset", { name: "groups" }, element("legend", {}, "Save in"), list),
    choice() {
      const entries = [...list.children].flatMap((rows) => {
        const [group, ...collections] = rows.querySelectorAll("input");
        const ticked = collections.filter(({ checked }) => checked).map(({ value }) => value);
        return group?.checked ? [[group.value, ticked] as const] : [];
      });
      return Object.fromEntries(entries);
    },
    show(groups, choice) {
      // Drawing the same list again would take the focus from it.
      if (listed === JSON.stringify(groups)) return;
      listed = JSON.stringify(groups);
      const ifOnlyGroup = groups.length === 1 ? [] : undefined;
      fill(list, ...groups.map((group) => groupRows(group, choice[group.id] ?? ifOnlyGroup)));
      requestAnimationFrame(() => {
        const [firstRow] = list.querySelectorAll<HTMLElement>(".tick:has(:checked)");
        list.scrollTop = firstRow?.offsetTop ?? 0;
      });
    },
  };
}
