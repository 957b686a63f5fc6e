import { threadRows } from "@finds/core/chat/threadRows";
import type { ThreadRow } from "@finds/core/chat/threadRows";
import { readThread } from "@finds/core/device/reads/messages";
import type { Thread, ThreadTail } from "@finds/core/device/reads/messages";
import type { UseQueryResult } from "@tanstack/react-query";
import { useMemo } from "react";
import { useGrowingQuery } from "@/hooks/useGrowingQuery";

interface LiveThread {
  query: UseQueryResult<ThreadTail>;
  /** Oldest first. */
  rows: ThreadRow[];
  showOlder: () => void;
}

export function useThread(thread: Thread, pageSize: number): LiveThread {
  const [query, grow] = useGrowingQuery(
    ["thread", thread],
    ["messages", "outbox", "users"],
    pageSize,
    (store, count) => readThread(store, thread, count),
  );
  const messages = query.data?.messages;
  const rows = useMemo(() => threadRows(messages ?? []), [messages]);
  return { query, rows, showOlder: () => query.data?.hasOlder && grow() };
}
