import { BottomSheetTextInput, useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { TextInput } from "react-native";

/** A sheet rises above the keyboard only for its own kind of input. */
export function useTextInputComponent(): typeof TextInput {
  const insideSheet = useBottomSheetInternal(true) !== null;
  return insideSheet ? (BottomSheetTextInput as unknown as typeof TextInput) : TextInput;
}
