import { domainOf } from "@finds/core/links/address";
import { readableDomain } from "@finds/core/links/readableDomain";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { editableAmount } from "@finds/core/money/amounts";
import { currencyWrittenAs } from "@finds/core/money/currencies";
import { parsePrice } from "@finds/core/money/prices";
import { findFields } from "@finds/core/records/schemas";
import { parseTags } from "@finds/core/records/typedTags";
import type { z } from "zod";
import { box, element, quiet } from "./elements";
import { FieldError, labelled } from "./forms";

/** The text that the person changed, by field name. */
export type Edits = Record<string, string>;

export interface FindInputs {
  /** What the page says: picture, title, price and brand. */
  page: HTMLElement[];
  /** What the person adds: note and tags. */
  own: HTMLElement;
  edits: Edits;
  /** Fills the fields that the person hasn't changed. */
  prefill(metadata: LinkMetadata): void;
  /** Throws a `FieldError` for the first field at fault. */
  read(): z.output<typeof findFields>;
}

export function findInputs(url: string, edits: Edits): FindInputs {
  const controls = {
    title: element("textarea", { ariaLabel: "Title", rows: 2, autofocus: true }),
    price: element("input", { inputMode: "decimal" }),
    currency: element("input", { className: "currency", spellcheck: false }),
    brand: element("input", {}),
    note: element("textarea", { rows: 1 }),
    tags: element("input", { placeholder: "gift, hall" }),
  };
  for (const [name, control] of Object.entries(controls)) {
    Object.assign(control, { name, value: edits[name] ?? "", autocomplete: "off" });
    control.oninput = () => (edits[name] = control.value);
  }
  const { title, price, currency, brand, note, tags } = controls;

  let imageUrl: string | null = null;
  const domain = readableDomain(domainOf(url) ?? "");
  const picture = element("img", { alt: "", referrerPolicy: "no-referrer", hidden: true });
  picture.onload = () => (picture.hidden = false);
  const tile = Object.assign(box("tile", domain.slice(0, 1), picture), { ariaHidden: "true" });

  function readPrice(): object {
    if (!price.value.trim()) return {};
    const reading = parsePrice(price.value, currencyWrittenAs(currency.value) ?? currency.value);
    if (!reading.ok) throw new FieldError(reading.field, reading.message);
    return { type: "product", ...reading.price };
  }

  return {
    page: [
      box("subject", tile, box("about", title, quiet(domain))),
      box(
        "row price",
        labelled("Price", price),
        labelled("Currency", currency),
        labelled("Brand", brand),
      ),
    ],
    own: box("row", labelled("Note", note), labelled("Tags", tags)),
    edits,
    prefill(metadata) {
      const { priceMinor } = metadata;
      const code = metadata.currency ?? "";
      const values: [HTMLInputElement | HTMLTextAreaElement, string][] = [
        [title, metadata.title],
        [price, priceMinor === null ? "" : editableAmount(priceMinor, code)],
        [currency, code],
        [brand, metadata.brand ?? ""],
      ];
      for (const [control, value] of values) if (!(control.name in edits)) control.value = value;
      // With the caret at its end, a long title would show only its last lines.
      if (!("title" in edits)) title.setSelectionRange(0, 0);
      imageUrl = metadata.imageUrl;
      if (imageUrl) picture.src = imageUrl;
    },
    read() {
      const { data, error } = findFields.safeParse({
        type: "link",
        url,
        imageUrl,
        title: title.value.replace(/\s+/g, " "),
        brand: brand.value,
        note: note.value,
        tags: parseTags(tags.value),
        ...readPrice(),
      });
      if (data) return data;
      const [issue] = error.issues;
      throw new FieldError(String(issue?.path[0]), issue?.message ?? error.message);
    },
  };
}
