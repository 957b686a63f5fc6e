import { openDatabaseAsync } from "expo-sqlite";
import { openDatabase } from "./openDatabase";

jest.mock("expo-sqlite", () => ({ openDatabaseAsync: jest.fn() }));

test("a full phone is told so on opening, and no connection stays open", async () => {
  const closeAsync = jest.fn();
  const execAsync = (): Promise<void> => Promise.reject(new Error("Error code 10: disk I/O error"));
  jest.mocked(openDatabaseAsync).mockResolvedValue({ execAsync, closeAsync } as never);
  await expect(openDatabase("account")).rejects.toThrow("out of space");
  expect(closeAsync).toHaveBeenCalled();
});
