import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3Client } from "bun";
import { missingProgramHint, programPath } from "../../../scripts/programs";

const KEY = { accessKeyId: "FINDSTESTKEY", secretAccessKey: "finds-test-secret" };
const SERVICES = ["master", "volume", "filer", "s3"];
const START_MS = 90_000;

export interface TestBucket {
  /** The settings that make a server use it. */
  env: Record<`S3_${"BUCKET" | "ENDPOINT" | "ACCESS_KEY_ID" | "SECRET_ACCESS_KEY"}`, string>;
  client: S3Client;
  storedIds(): Promise<string[]>;
}

export interface Seaweed extends AsyncDisposable {
  /** Makes an empty bucket. */
  bucket(name?: string): Promise<TestBucket>;
  stop(): Promise<void>;
}

function freePorts(count: number): number[] {
  const listeners = Array.from({ length: count }, () =>
    Bun.listen({ hostname: "127.0.0.1", port: 0, socket: { data() {} } }),
  );
  const ports = listeners.map(({ port }) => port);
  for (const listener of listeners) listener.stop(true);
  return ports;
}

function flagsFor(folder: string, ports: Record<string, number | undefined>): string[] {
  const flags = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 1024,
    "volume.max": 1000,
    "volume.minFreeSpace": 0,
    "filer.localSocket": join(folder, "filer.sock"),
    s3: true,
    "s3.ip.bind": "127.0.0.1",
    "s3.port.iceberg": 0,
    "s3.localSocket": join(folder, "s3.sock"),
    "s3.config": join(folder, "keys.json"),
    ...ports,
  };
  return Object.entries(flags).map(([name, value]) => `-${name}=${value}`);
}

/** A real S3 server on free loopback ports, which takes several seconds to start. */
export async function startSeaweed(): Promise<Seaweed> {
  const program = programPath("seaweedfs");
  if (!program) throw new Error(missingProgramHint("seaweedfs"));
  const folder = mkdtempSync(join(tmpdir(), "finds-seaweed-"));
  const credentials = [{ accessKey: KEY.accessKeyId, secretKey: KEY.secretAccessKey }];
  const identities = [{ name: "finds", credentials, actions: ["Read", "Write", "List"] }];
  await Bun.write(join(folder, "keys.json"), JSON.stringify({ identities }));

  const names = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
  const numbers = freePorts(names.length);
  const ports = Object.fromEntries(names.map((name, at) => [name, numbers[at]]));
  const log = Bun.file(join(folder, "weed.log"));
  const weed = Bun.spawn([program, "-logtostderr", "server", ...flagsFor(folder, ports)], {
    cwd: folder,
    // One volume for each bucket, not seven.
    env: { WEED_MASTER_VOLUME_GROWTH_COPY_1: "1" },
    stdout: "ignore",
    stderr: log,
  });
  const kill = (): void => weed.kill("SIGKILL");
  process.once("exit", kill);
  async function stop(): Promise<void> {
    process.off("exit", kill);
    kill();
    await weed.exited;
    rmSync(folder, { recursive: true, force: true });
  }

  async function bucket(name: string = crypto.randomUUID()): Promise<TestBucket> {
    // A bucket is a folder of the filer, and Bun's client can't make one.
    await fetch(`http://127.0.0.1:${ports["filer.port"]}/buckets/${name}/`, { method: "POST" });
    const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
    const client = new S3Client({ ...KEY, endpoint, bucket: name, region: "us-east-1", retry: 0 });
    return {
      env: {
        S3_BUCKET: name,
        S3_ENDPOINT: endpoint,
        S3_ACCESS_KEY_ID: KEY.accessKeyId,
        S3_SECRET_ACCESS_KEY: KEY.secretAccessKey,
      },
      client,
      async storedIds() {
        const { contents = [] } = await client.list({ prefix: "files/" });
        return contents.map(({ key }) => key.slice("files/".length)).toSorted();
      },
    };
  }

  for (const deadline = Date.now() + START_MS; ; await Bun.sleep(200)) {
    try {
      await (await bucket("warm-up")).client.write("ready", new Uint8Array(100_000));
      return { bucket, stop, [Symbol.asyncDispose]: stop };
    } catch (cause) {
      if (weed.exitCode === null && Date.now() < deadline) continue;
      const lastLines = (await log.text()).slice(-2000);
      await stop();
      throw new Error(`seaweedfs didn't start:\n${lastLines}`, { cause });
    }
  }
}
