import { storedSession } from "../../account/stored";
import { showStart } from "../../popup/start";
import { applyTheme } from "../../popup/theme";

applyTheme();
void showStart();

// Signing in or out changes the screen, and so does a session that the server ends.
storedSession.watch((session, before) => {
  if (session?.deviceId !== before?.deviceId) void showStart();
});
