import { parentPort } from "node:worker_threads";
import { readPage } from "@finds/core/metadata/readPage";
import { parseHtml } from "./parseHtml";
import type { Html } from "./parseHtml";

export interface PageJob extends Html {
  linkUrl: string;
}

parentPort?.on("message", (job: PageJob) => {
  parentPort?.postMessage(readPage(parseHtml(job), job.linkUrl));
});
