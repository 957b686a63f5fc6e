import { isIP } from "node:net";
import { homedir } from "node:os";
import { cleanEnv, EnvError, makeValidator, str } from "envalid";

const wholeNumber = (max: number) =>
  makeValidator<number>((input) => {
    if (/^\d+$/.test(input.trim()) && Number(input) <= max) return Number(input);
    throw new EnvError(`must be a whole number from 0 to ${max}`);
  });

/** The message leaves the value out, since such addresses often hold a password. */
const addressWith = (...schemes: string[]) =>
  makeValidator<string>((input) => {
    const url = URL.parse(input.trim());
    // A local socket has no host before the path.
    const hasHost = url?.host || url?.searchParams.has("host");
    if (url && hasHost && schemes.includes(url.protocol.slice(0, -1))) return input.trim();
    throw new EnvError(`must start with ${schemes.map((scheme) => `${scheme}://`).join(" or ")}`);
  });

const origin = makeValidator<string>((input) => {
  const url = URL.parse(input.trim());
  if (url && /^https?:$/.test(url.protocol) && url.href === `${url.origin}/`) return url.origin;
  throw new EnvError("must be an address without a path, such as https://finds.example.org");
});

/** A shell expands the `~`, but a `.env` file or a service manager doesn't. */
const folder = makeValidator<string>((input) => input.replace(/^~(?=\/|$)/, () => homedir()));

const trimmed = makeValidator<string>((input) => input.trim());

const oneOf = (...choices: string[]) =>
  makeValidator<string>((input) => {
    const choice = input.trim().toLowerCase();
    if (choices.includes(choice)) return choice;
    throw new EnvError(`must be one of ${choices.join(", ")}`);
  });

const commaSeparated = (input: string): string[] =>
  input
    .split(",")
    .map((item) => item.trim())
    .filter(Boolean);

const list = makeValidator<string[]>(commaSeparated);

const networks = makeValidator<string[]>((input) =>
  commaSeparated(input).map((network) => {
    const [, address = "", bits = "0"] = /^([^/]+)(?:\/(\d+))?$/.exec(network) ?? [];
    if (isIP(address) && Number(bits) <= (isIP(address) === 4 ? 32 : 128)) return network;
    throw new EnvError(`"${network}" must be an IP address or a range such as 10.0.0.0/8`);
  }),
);

export const SETTINGS = {
  HOST: str({ default: "127.0.0.1", desc: "Address to listen on; 0.0.0.0 for every network" }),
  PORT: wholeNumber(65_535)({ default: 8080, desc: "Port to listen on; 0 picks a free one" }),
  PUBLIC_URL: origin({
    default: undefined,
    desc: "Address that people open, used in mail and invites; made from HOST and PORT if unset",
  }),
  DATA_DIR: folder({ default: "./data", desc: "Folder for the database and uploaded files" }),
  S3_BUCKET: trimmed({
    default: undefined,
    desc: "Keeps uploaded files in this bucket of an S3-compatible store, not in DATA_DIR",
  }),
  S3_ENDPOINT: origin({
    default: undefined,
    desc: "Address of that store, without the bucket, such as https://s3.example.org",
  }),
  S3_REGION: trimmed({ default: "us-east-1", desc: "Region of the bucket" }),
  S3_ACCESS_KEY_ID: trimmed({
    default: undefined,
    desc: "Key that may list, read, write and delete in the bucket",
  }),
  S3_SECRET_ACCESS_KEY: trimmed({ default: undefined, desc: "Secret of that key" }),
  DATABASE_URL: addressWith(
    "postgres",
    "postgresql",
  )({
    default: undefined,
    desc: "PostgreSQL in place of SQLite, as postgres://user:password@host:5432/finds",
  }),
  SMTP_URL: addressWith(
    "smtp",
    "smtps",
  )({
    default: undefined,
    desc: "Mail server, as smtps://user:password@host:465; without it codes are printed",
  }),
  MAIL_FROM: str({ default: undefined, desc: "Sender of sign-in mail; finds@ the public host" }),
  SMS_WEBHOOK_URL: addressWith(
    "http",
    "https",
  )({
    default: undefined,
    desc: "Gets POST {to, text} for each text message; without it codes are printed",
  }),
  APPLE_CLIENT_IDS: list({
    default: [],
    desc: "Turns on Apple sign-in: the iOS bundle id, then a Services ID for the web if any",
  }),
  GOOGLE_WEB_CLIENT_ID: str({ default: undefined, desc: "Turns on Google sign-in in browsers" }),
  GOOGLE_IOS_CLIENT_ID: str({ default: undefined, desc: "Turns on Google sign-in on iOS" }),
  GOOGLE_ANDROID_CLIENT_ID: str({ default: undefined, desc: "Turns on Google sign-in on Android" }),
  TRUSTED_PROXIES: networks({
    default: [],
    desc: "Addresses or ranges of the reverse proxies whose X-Forwarded-For is believed",
  }),
  META_ALLOW_HOSTS: list({
    default: [],
    desc: "host:port pairs that link previews may fetch although they are private",
  }),
  LOG_LEVEL: oneOf(
    "debug",
    "info",
    "warn",
    "error",
    "silent",
  )({
    default: "info",
    desc: "info logs one line per request, warn only trouble",
  }),
};

export type Settings = ReturnType<typeof cleanEnv<typeof SETTINGS>>;

const OBJECT_STORE = ["S3_BUCKET", "S3_ENDPOINT", "S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"];

/** Half of them is a mistake, which would otherwise send files to the wrong place. */
function objectStoreGaps(environment: Record<string, string | undefined>): string[] {
  const given = OBJECT_STORE.filter((name) => environment[name]?.trim());
  if (!given.includes("S3_BUCKET") && !given.includes("S3_ENDPOINT")) return [];
  const missing = OBJECT_STORE.filter((name) => !given.includes(name));
  return missing.map((name) => `${name}: must be set, since ${given[0]} is`);
}

/** Throws one error that names every setting at fault. */
export function readSettings(
  environment: Record<string, string | undefined> = process.env,
): Settings {
  const settings = cleanEnv(environment, SETTINGS, {
    reporter({ errors }) {
      const faults = Object.entries(errors).map(([name, error]) => `${name}: ${error.message}`);
      faults.push(...objectStoreGaps(environment));
      if (faults.length > 0) throw new EnvError(faults.join("\n"));
    },
  });
  return { ...settings };
}
