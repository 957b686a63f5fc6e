import { browser } from "wxt/browser";
import { defineBackground } from "wxt/utils/define-background";
import { clickedLink } from "../page/clickedLink";
import { updateBadge } from "../queue/badge";
import { sendSoon, trySending } from "../queue/sender";

export default defineBackground(() => {
  const start = (): void => {
    void updateBadge();
    void sendSoon();
  };
  browser.runtime.onStartup.addListener(start);
  browser.runtime.onInstalled.addListener(start);
  browser.alarms.onAlarm.addListener(() => void trySending());
  browser.storage.local.onChanged.addListener(() => void updateBadge());
  addEventListener("online", start);

  // The popup's only message. The reply says that an attempt has ended.
  browser.runtime.onMessage.addListener((_message, _sender, reply) => {
    void sendSoon().finally(reply);
    return true;
  });

  browser.runtime.onInstalled.addListener(async () => {
    await browser.contextMenus.removeAll();
    browser.contextMenus.create({
      id: "save-link",
      title: "Save link to Finds",
      contexts: ["link"],
      targetUrlPatterns: ["http://*/*", "https://*/*"],
    });
  });
  browser.contextMenus.onClicked.addListener(({ linkUrl }) => {
    // Not awaited: Firefox opens a popup only while the click is being handled.
    void clickedLink.setValue(linkUrl ?? null);
    void browser.action.openPopup();
  });
});
