import { fireEvent, screen } from "@testing-library/react-native";

export async function press(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

export async function type(label: string, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
