import { id } from "@finds/core/records/fields";
import { Hono } from "hono";
import { z } from "zod";
import { fileToRead } from "../files/access";
import { downloadReply } from "../files/download";
import { receiveUpload } from "../files/upload";
import { openUploadForm } from "../files/uploadForm";
import { validate } from "../middleware/validate";
import type { AppEnv, Parts } from "../parts";

const UPLOAD_RATE = { times: 600, seconds: 60 };

export function fileRoutes(parts: Parts): Hono<AppEnv> {
  const { db, files, limiter } = parts;
  return new Hono<AppEnv>()
    .post("/files", async (c) => {
      limiter.take(UPLOAD_RATE, c.var.userId);
      using form = await openUploadForm(c.req.raw);
      return c.json({ uploadedAt: await receiveUpload(parts, c.var.userId, form) });
    })
    .get("/files/:id", validate("param", z.object({ id })), async (c) =>
      downloadReply(files, await fileToRead(db, c.var.userId, c.req.valid("param").id), c.req.raw),
    );
}
