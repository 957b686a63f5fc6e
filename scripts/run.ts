const OFFLINE_TOOLS = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command in this terminal and says whether it succeeded. */
export async function succeeds(command: string[], cwd = "."): Promise<boolean> {
  const child = Bun.spawn(command, {
    cwd,
    env: { ...process.env, ...OFFLINE_TOOLS },
    stdio: ["ignore", "inherit", "inherit"],
  });
  return (await child.exited) === 0;
}
