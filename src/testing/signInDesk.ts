import { manualClock } from "@finds/core/testing/manualClock";
import type { ManualClock } from "@finds/core/testing/manualClock";
import type { Delivery } from "../auth/courier";
import type { SignedIn } from "../auth/signIn";
import { startTestServer } from "./testServer";
import type { TestServer } from "./testServer";

type Address = { email: string } | { phone: string; country?: string };

export interface SignInDesk extends TestServer {
  clock: ManualClock;
  /** Asks for a code, and returns what would have been sent. */
  ask(address: Address): Promise<Delivery & { token: string }>;
  /** Asks for a code and enters it. */
  enter(address: Address, displayName?: string): Promise<SignedIn>;
}

/** A test server with a clock to advance, whose sign-in codes can be read. */
export async function startSignInDesk(
  options: Parameters<typeof startTestServer>[0] = {},
): Promise<SignInDesk> {
  const clock = manualClock();
  const sent: Delivery[] = [];
  const server = await startTestServer({
    now: () => clock.now(),
    courier: async (delivery) => void sent.push(delivery),
    ...options,
  });
  const ask: SignInDesk["ask"] = async (address) => {
    await server.visitor.ok("POST", "email" in address ? "/auth/email" : "/auth/phone", address);
    const delivery = sent.pop();
    if (!delivery) throw new Error("No code was sent");
    return { ...delivery, token: new URL(delivery.link).hash.replace("#token=", "") };
  };
  return {
    ...server,
    clock,
    ask,
    async enter(address, displayName) {
      const { code } = await ask(address);
      return server.visitor.ok("POST", "/auth/verify", {
        ...address,
        code,
        platform: "web",
        displayName,
      });
    },
  };
}
