import { afterAll } from "bun:test";
import { testFileRoutes } from "../../src/files/testing/fileRouteCases";
import { startSeaweed } from "./testing/seaweed";

const seaweed = await startSeaweed();
afterAll(() => seaweed.stop());

testFileRoutes({
  emptyStore: () => seaweed.empty().then(() => seaweed.env),
  storedIds: () => seaweed.storedIds(),
  longestStated: 2 ** 20,
});
