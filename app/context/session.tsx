import { createContext, use, useEffect, useState, useSyncExternalStore } from "react";
import type { ReactNode } from "react";
import { DeviceSession } from "@/device/deviceSession";
import type { SessionState } from "@/device/deviceSession";

const SessionContext = createContext<DeviceSession | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session] = useState(() => new DeviceSession());
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): DeviceSession {
  const session = use(SessionContext);
  if (!session) throw new Error("useSession needs a SessionProvider");
  return session;
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.changed.subscribe, () => session.state);
}
