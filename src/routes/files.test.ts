import { testFileRoutes } from "../files/testing/fileRouteCases";
import { storedBytes } from "../files/testing/uploads";

testFileRoutes({
  emptyStore: async () => ({}),
  storedIds: async (server) => storedBytes(server.parts.settings.DATA_DIR),
  longestStated: Infinity,
});
