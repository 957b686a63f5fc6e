import type { FileRecord } from "@finds/core/records/types";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useTransfers } from "@/components/finds/useTransfers";
import { useDevice } from "@/context/device";
import { useSyncStatus } from "@/hooks/useSyncStatus";
import { openCopy } from "@/platform/files";

/** A larger file is fetched only when the person asks, since they may be paying for the data. */
const FETCHED_UNASKED_BYTES = 10 * 1024 * 1024;

export type FileState =
  | { phase: "ready"; uri: string }
  | { phase: "notUploaded" }
  | { phase: "offered"; download: () => void }
  | { phase: "loading"; share: number | null }
  | { phase: "failed"; error: Error; retry: () => void };

/** Gets the file onto the device, where it then stays for use offline. */
export function useOpenedFile(file: FileRecord): FileState {
  const { accountKey } = useDevice();
  const { files } = useTransfers();
  const [isAsked, setAsked] = useState(false);
  const [share, setShare] = useState<number | null>(null);
  const isUploaded = file.uploadedAt !== null;
  const mayFetch = isUploaded && (isAsked || file.sizeBytes <= FETCHED_UNASKED_BYTES);

  const {
    data: copy,
    error,
    refetch,
  } = useQuery({
    queryKey: ["openedFile", file.id],
    async queryFn() {
      if (mayFetch) await files.fetch(file, setShare);
      return (await files.has(file.id)) ? openCopy(accountKey, file) : null;
    },
    networkMode: "always",
    retry: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  useEffect(() => () => copy?.release(), [copy]);

  const { online } = useSyncStatus();
  const isDue = mayFetch && !copy && online === true;
  useEffect(() => {
    if (mayFetch && (copy === null || isDue)) void refetch({ cancelRefetch: false });
  }, [mayFetch, isDue, copy, refetch]);

  if (copy) return { phase: "ready", uri: copy.uri };
  if (error) return { phase: "failed", error, retry: () => void refetch() };
  if (copy === undefined || mayFetch) return { phase: "loading", share };
  return isUploaded
    ? { phase: "offered", download: () => setAsked(true) }
    : { phase: "notUploaded" };
}
