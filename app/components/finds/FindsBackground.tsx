import { useEffect } from "react";
import { useTransfers } from "./useTransfers";

/** Runs uploads and link look-ups for as long as someone is signed in. */
export function FindsBackground(): null {
  const transfers = useTransfers();
  useEffect(() => transfers.start(), [transfers]);
  return null;
}
