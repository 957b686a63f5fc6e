import { once } from "node:events";
import { createServer } from "node:http";
import type { ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";

export type Answer = (response: ServerResponse) => void;

export interface TestSite {
  port: number;
  host: string;
  /** The paths asked for so far. */
  requests: string[];
  /** Starts answering a path, and gives its address. */
  serve(path: string, answer: Answer): string;
  stop(): void;
}

export const html =
  (body: string | Uint8Array, headers: Record<string, string> = {}): Answer =>
  (response) =>
    response.writeHead(200, { "content-type": "text/html", ...headers }).end(body);

export const redirect =
  (location: string): Answer =>
  (response) =>
    response.writeHead(302, { location }).end();

/** A site on loopback that answers however a test says. */
export async function startTestSite(): Promise<TestSite> {
  const answers = new Map<string, Answer>();
  const requests: string[] = [];
  const server = createServer(({ url = "" }, response) => {
    requests.push(url);
    const answer = answers.get(url);
    if (answer) answer(response);
    else response.writeHead(404, { "content-type": "text/html" }).end("<title>Not found</title>");
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    port,
    host: `127.0.0.1:${port}`,
    requests,
    serve(path, answer) {
      answers.set(path, answer);
      return `http://127.0.0.1:${port}${path}`;
    },
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
