import { TextInput } from "react-native";

export function useTextInputComponent(): typeof TextInput {
  return TextInput;
}
