import { expect, spyOn, test } from "bun:test";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { startTestServer } from "../testing/testServer";

interface Mail {
  from: string | undefined;
  to: string[];
  body: string;
}

async function startMailServer(): Promise<{ host: string; inbox: Mail[] } & AsyncDisposable> {
  const inbox: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      password === "p@ss" ? done(null, { user: username }) : done(new Error("Wrong password")),
    onData(stream, { envelope }, done) {
      void text(stream).then((raw) => {
        inbox.push({
          from: envelope.mailFrom ? envelope.mailFrom.address : undefined,
          to: envelope.rcptTo.map(({ address }) => address),
          // Undoes quoted-printable.
          body: raw.replaceAll("=\r\n", "").replaceAll("=3D", "="),
        });
        done();
      });
    },
  });
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  return {
    host: `127.0.0.1:${(listener.address() as AddressInfo).port}`,
    inbox,
    [Symbol.asyncDispose]: () => new Promise((resolve) => smtp.close(resolve)),
  };
}

const ana = { email: "ana@example.org" };

test("mail reaches a real SMTP server with a code and a link that both sign in", async () => {
  await using smtp = await startMailServer();
  await using server = await startTestServer({
    env: {
      SMTP_URL: `smtp://finds:p%40ss@${smtp.host}`,
      MAIL_FROM: "Finds <hello@finds.example.org>",
      PUBLIC_URL: "https://finds.example.org",
    },
  });
  const { visitor } = server;
  expect(await visitor.ok("GET", "/auth/methods")).toMatchObject({
    email: { printed: false },
    phone: { printed: true },
  });

  await visitor.call("POST", "/auth/email", ana, { host: "elsewhere.example" });
  expect(smtp.inbox).toMatchObject([{ from: "hello@finds.example.org", to: [ana.email] }]);
  const token = smtp.inbox[0]?.body.match(
    /^https:\/\/finds\.example\.org\/sign-in#token=(\S+)/m,
  )?.[1];
  expect((await visitor.call("POST", "/auth/verify", { token, platform: "ios" })).status).toBe(200);

  await visitor.ok("POST", "/auth/email", ana);
  const code = smtp.inbox[1]?.body.match(/code is (\d{6})/)?.[1];
  expect(
    (await visitor.call("POST", "/auth/verify", { ...ana, code, platform: "ios" })).status,
  ).toBe(200);
});

test("a mail server's refusal is reported, and doesn't count against the address", async () => {
  await using smtp = await startMailServer();
  await using server = await startTestServer({
    env: { SMTP_URL: `smtp://finds:wrong@${smtp.host}`, LOG_LEVEL: "silent" },
  });
  for (let tries = 0; tries < 11; tries++) {
    expect(await server.visitor.refused("POST", "/auth/email", ana)).toEqual({
      status: 502,
      code: "delivery_failed",
      message: "The mail couldn't be sent. Try again.",
    });
  }
});

test("a text goes to the webhook, whose failure is reported", async () => {
  const texts: { to: string; text: string }[] = [];
  await using webhook = Bun.serve({
    hostname: "127.0.0.1",
    port: 0,
    async fetch(request) {
      texts.push((await request.json()) as (typeof texts)[number]);
      return new Response("", { status: texts.length === 1 ? 200 : 500 });
    },
  });
  await using server = await startTestServer({
    env: { SMS_WEBHOOK_URL: webhook.url.href, LOG_LEVEL: "silent" },
  });
  const phone = "+351 912 345 678";
  await server.visitor.ok("POST", "/auth/phone", { phone });
  expect(texts[0]?.to).toBe("+351912345678");
  const code = texts[0]?.text.match(/\b\d{6}\b/)?.[0];
  await server.visitor.ok("POST", "/auth/verify", { phone, code, platform: "android" });
  expect((await server.visitor.refused("POST", "/auth/phone", { phone })).status).toBe(502);
});

test("without a mail server the code and link are printed", async () => {
  await using server = await startTestServer();
  using print = spyOn(console, "log").mockImplementation(() => {});
  await server.visitor.ok("POST", "/auth/email", ana);
  expect(print.mock.calls).toEqual([
    [
      expect.stringMatching(
        /^Sign-in code for ana@example\.org: \d{6} or http.*\/sign-in#token=\S+$/,
      ),
    ],
  ]);
});
