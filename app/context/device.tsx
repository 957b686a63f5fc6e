import { QueryClientProvider } from "@tanstack/react-query";
import { createContext, use } from "react";
import type { ReactNode } from "react";
import type { Device } from "@/device/openDevice";

const DeviceContext = createContext<Device | null>(null);

export function DeviceProvider(props: { device: Device; children: ReactNode }): ReactNode {
  return (
    <DeviceContext value={props.device}>
      <QueryClientProvider client={props.device.queryClient}>{props.children}</QueryClientProvider>
    </DeviceContext>
  );
}

export function useDevice(): Device {
  const device = use(DeviceContext);
  if (!device) throw new Error("useDevice works only in signed-in screens");
  return device;
}
