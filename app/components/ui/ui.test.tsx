import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { DateTimeField } from "./DateTimeField";
import { timeAgo } from "./timeAgo";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: (props: object) =>
    require("react").createElement("DateTimePicker", { ...props, testID: "calendar" }),
  DateTimePickerAndroid: { open: jest.fn() },
}));

test("the date field picks a day and a time in the platform's own way", async () => {
  const onChange = jest.fn();
  const value = new Date(2027, 4, 1, 9);
  await render(<DateTimeField label="Start" mode="datetime" value={value} onChange={onChange} />);
  await fireEvent.press(screen.getByRole("button", { name: /Start, Sat 1 May 2027/ }));

  const picked = new Date(2027, 4, 10, 18, 30, 15);
  if (Platform.OS === "ios") {
    await fireEvent(screen.getByTestId("calendar"), "valueChange", {}, picked);
  } else {
    const dialogs = jest.mocked(DateTimePickerAndroid.open).mock.calls;
    dialogs[0]?.[0].onValueChange?.({} as never, new Date(2027, 4, 10, 9));
    expect(dialogs.map(([dialog]) => dialog.mode)).toEqual(["date", "time"]);
    dialogs[1]?.[0].onValueChange?.({} as never, picked);
  }
  expect(onChange).toHaveBeenLastCalledWith(new Date(2027, 4, 10, 18, 30));
});

test.each([
  [new Date(2027, 4, 10, 12, 5), "just now"],
  [new Date(2027, 4, 10, 11, 55), "5 min ago"],
  [new Date(2027, 4, 10, 9), "3 h ago"],
  [new Date(2027, 4, 9, 23), "yesterday"],
  [new Date(2027, 4, 7), "3 days ago"],
  [new Date(2027, 0, 2), "2 Jan"],
  [new Date(2026, 11, 31), "31 Dec 2026"],
])("at noon on 10 May 2027, %s is %s", (time, text) => {
  expect(timeAgo(time.getTime(), new Date(2027, 4, 10, 12).getTime())).toBe(text);
});
