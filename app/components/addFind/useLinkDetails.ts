import { fetchLinkDetails } from "@finds/core/device/linkDetails";
import type { FindFormValues } from "@finds/core/finds/form";
import { parseTypedUrl } from "@finds/core/links/typedUrl";
import { unreadLink } from "@finds/core/metadata/linkMetadata";
import type { LinkMetadata } from "@finds/core/metadata/linkMetadata";
import { editableAmount } from "@finds/core/money/amounts";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";
import { useWatch } from "react-hook-form";
import { useDevice } from "@/context/device";
import { enter } from "./findForm";
import type { FindForm } from "./findForm";

const TYPING_PAUSE_MS = 400;
const FILLED_FIELDS = ["title", "imageUrl", "brand", "price"] as const;

type Filled = Partial<Pick<FindFormValues, (typeof FILLED_FIELDS)[number]>>;

export interface LinkDetails {
  /** The address in the form, tidied, once typing has paused. */
  url: string | null;
  state: "none" | "reading" | "read" | "unreadable" | "offline";
}

function formValuesOf(page: LinkMetadata, url: string): Required<Filled> {
  const { title, imageUrl, brand, priceMinor, currency } = page;
  return {
    title: title === unreadLink(url).title ? "" : title,
    imageUrl: imageUrl ?? "",
    brand: brand ?? "",
    price: priceMinor === null || currency === null ? "" : editableAmount(priceMinor, currency),
  };
}

/** Fills the form from the link's page. What the person typed is never replaced. */
export function useLinkDetails(form: FindForm, savedUrl: string | null = null): LinkDetails {
  const { api } = useDevice();
  const reading = parseTypedUrl(useWatch({ control: form.control, name: "url" }));
  const typed = reading.ok && reading.url !== savedUrl ? reading.url : null;
  const [url, setUrl] = useState(typed);
  useEffect(() => {
    const timer = setTimeout(() => setUrl(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const { data: page, error } = useQuery({
    queryKey: ["linkDetails", url],
    queryFn: () => fetchLinkDetails(api, url ?? ""),
    enabled: url !== null,
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });

  // Also runs with no page, so that one link's details don't stay on for the next.
  const filled = useRef<Filled>({});
  useEffect(() => {
    const offered: Filled = page && url ? formValuesOf(page, url) : {};
    const open = FILLED_FIELDS.filter((field) =>
      ["", filled.current[field]].includes(form.getValues(field)),
    );
    filled.current = Object.fromEntries(open.map((field) => [field, offered[field] ?? ""]));
    enter(form, filled.current);
    if (filled.current.price && page?.currency) enter(form, { currency: page.currency });
  }, [form, page, url]);

  if (typed === null) return { url: null, state: "none" };
  if (typed !== url || !(page || error)) return { url: null, state: "reading" };
  if (!page) return { url, state: "offline" };
  return { url, state: page.title === unreadLink(url).title ? "unreadable" : "read" };
}
