import { expect, test } from "bun:test";
import { homedir } from "node:os";
import { readSettings } from "./env";

test("nothing has to be set, and blank means unset", () => {
  expect(readSettings({ SMTP_URL: " ", PORT: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 8080,
    DATA_DIR: "./data",
    SMTP_URL: undefined,
  });
});

test("lists and addresses are tidied", () => {
  const given = { PUBLIC_URL: "HTTPS://Finds.example.org/", TRUSTED_PROXIES: "10.0.0.0/8, ::1," };
  expect(readSettings(given)).toMatchObject({
    PUBLIC_URL: "https://finds.example.org",
    TRUSTED_PROXIES: ["10.0.0.0/8", "::1"],
  });
});

test("a level may be in capitals, and a folder may start at the home folder", () => {
  expect(readSettings({ LOG_LEVEL: "WARN ", DATA_DIR: "~/finds" })).toMatchObject({
    LOG_LEVEL: "warn",
    DATA_DIR: `${homedir()}/finds`,
  });
});

test("one error names every bad setting, and repeats no password", () => {
  const bad = {
    PORT: "80a",
    LOG_LEVEL: "loud",
    PUBLIC_URL: "https://example.org/finds",
    SMTP_URL: "user:hunter2@mail.example.org",
    TRUSTED_PROXIES: "10.0.0.0/33",
  };
  for (const name of Object.keys(bad)) expect(() => readSettings(bad)).toThrow(`${name}: `);
  expect(() => readSettings(bad)).not.toThrow("hunter2");
});

test("an object store needs all of its settings", () => {
  const half = { S3_BUCKET: "finds", S3_SECRET_ACCESS_KEY: "hunter2" };
  expect(() => readSettings(half)).toThrow(
    /^S3_ENDPOINT: must be set, since S3_BUCKET is\nS3_ACCESS_KEY_ID: must be set, since S3_BUCKET is$/,
  );
  expect(() => readSettings({ S3_ENDPOINT: "http://127.0.0.1:1" })).toThrow("S3_BUCKET: must be");
});
