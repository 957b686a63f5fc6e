/** A phone can use any server, so it asks. */
export const FIXED_SERVER_URL: string | null = null;

/** A phone runs one copy of the app, so nothing ever takes over from it. */
export async function claimStorage(_onTakenOver: () => void): Promise<void> {}

/** An installed app is there offline already. */
export function keepAppOffline(): void {}

/** The app stores deliver a phone's releases. */
export function useReloadForNewRelease(): (() => void) | undefined {
  return undefined;
}
