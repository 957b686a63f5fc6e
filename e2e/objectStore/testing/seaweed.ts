import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { S3Client } from "bun";
import { freePort } from "../../../scripts/freePort";
import { missingProgramHint, programPath } from "../../../scripts/programs";

const KEY = { accessKeyId: "FINDSTESTKEY", secretAccessKey: "finds-test-secret" };
const SERVICES = ["master", "volume", "filer", "s3"];
const START_MS = 50_000;
const BUCKET = "finds";

export interface Seaweed extends AsyncDisposable {
  /** The settings that make a server use its one bucket. */
  env: Record<`S3_${"BUCKET" | "ENDPOINT" | "ACCESS_KEY_ID" | "SECRET_ACCESS_KEY"}`, string>;
  client: S3Client;
  storedIds(): Promise<string[]>;
  /** Tests take turns with the bucket, since a young seaweedfs needs 15 seconds for a second. */
  empty(): Promise<void>;
  /** Connections stay open, and nothing answers until `thaw`. */
  freeze(): void;
  thaw(): void;
  stop(): Promise<void>;
}

function flagsFor(folder: string, ports: Record<string, number | undefined>): string[] {
  const flags = {
    dir: folder,
    ip: "127.0.0.1",
    "ip.bind": "127.0.0.1",
    "master.telemetry": false,
    "master.peers": "none",
    "master.volumeSizeLimitMB": 8000,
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

/** A real S3 server on free loopback ports, which takes a few seconds to start. */
export async function startSeaweed(): Promise<Seaweed> {
  const program = programPath("seaweedfs");
  if (!program) throw new Error(missingProgramHint("seaweedfs"));
  const folder = mkdtempSync(join(tmpdir(), "finds-seaweed-"));
  const credentials = [{ accessKey: KEY.accessKeyId, secretKey: KEY.secretAccessKey }];
  const identities = [{ name: "finds", credentials, actions: ["Read", "Write", "List"] }];
  await Bun.write(join(folder, "keys.json"), JSON.stringify({ identities }));

  const names = SERVICES.flatMap((service) => [`${service}.port`, `${service}.port.grpc`]);
  const numbers = new Set<number>();
  while (numbers.size < names.length) numbers.add(freePort());
  const ports = Object.fromEntries(names.map((name, at) => [name, [...numbers][at]]));
  const log = Bun.file(join(folder, "weed.log"));
  const weed = Bun.spawn([program, "-logtostderr", "server", ...flagsFor(folder, ports)], {
    cwd: folder,
    // It would take keys from any AWS_* variables.
    env: {},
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

  const endpoint = `http://127.0.0.1:${ports["s3.port"]}`;
  const client = new S3Client({ ...KEY, endpoint, bucket: BUCKET, region: "us-east-1", retry: 0 });
  async function keys(): Promise<string[]> {
    const { contents = [] } = await client.list();
    return contents.map(({ key }) => key).toSorted();
  }
  const seaweed: Seaweed = {
    env: {
      S3_BUCKET: BUCKET,
      S3_ENDPOINT: endpoint,
      S3_ACCESS_KEY_ID: KEY.accessKeyId,
      S3_SECRET_ACCESS_KEY: KEY.secretAccessKey,
    },
    client,
    storedIds: async () => (await keys()).map((key) => key.replace(/^files\//, "")),
    async empty() {
      for (const key of await keys()) await client.delete(key);
    },
    freeze: () => weed.kill("SIGSTOP"),
    thaw: () => weed.kill("SIGCONT"),
    stop,
    [Symbol.asyncDispose]: stop,
  };

  for (const deadline = Date.now() + START_MS; ; await Bun.sleep(200)) {
    try {
      // A bucket is a folder of the filer, and Bun's client can't make one.
      await fetch(`http://127.0.0.1:${ports["filer.port"]}/buckets/${BUCKET}/`, { method: "POST" });
      await client.write("ready", new Uint8Array(100_000));
      await seaweed.empty();
      return seaweed;
    } catch (cause) {
      if (weed.exitCode === null && Date.now() < deadline) continue;
      const lastLines = (await log.text()).slice(-2000);
      await stop();
      throw new Error(`seaweedfs didn't start:\n${lastLines}`, { cause });
    }
  }
}
