/** On a phone, every way out of a screen goes through the router. */
export function useBrowserExits(_isGuarded: boolean, _ask: (goOn: () => void) => void): void {}
