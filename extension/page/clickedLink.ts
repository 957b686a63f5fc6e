import { storage } from "wxt/utils/storage";

/** Passes the link that the context menu was opened on to the popup. */
export const clickedLink = storage.defineItem<string>("session:clickedLink");
