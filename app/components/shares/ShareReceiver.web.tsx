/** On the web a share is a link: /share?url=…&text=…&title=… */
export function ShareReceiver(): null {
  return null;
}
