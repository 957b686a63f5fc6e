import { setStringAsync } from "expo-clipboard";
import { showError, showToast } from "./Toast";

export function copyText(text: string, confirmation = "Copied"): void {
  setStringAsync(text).then(
    (copied) => showToast(copied ? confirmation : "Copying isn't allowed here."),
    showError,
  );
}
