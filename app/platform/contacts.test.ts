import { Contact, getPermissionsAsync, requestPermissionsAsync } from "expo-contacts";
import { readAddressBook } from "./addressBook";
import { pickContact } from "./contactPicker";

const LIMITED = { granted: true, accessPrivileges: "limited" } as never;
const contacts = jest.mocked(Contact);

describe("with iOS's limited access", () => {
  beforeEach(() => {
    jest.mocked(requestPermissionsAsync).mockResolvedValue(LIMITED);
    contacts.getAllDetails.mockResolvedValue([]);
  });

  test("more people can be shared each time but the first, when iOS has just asked", async () => {
    await readAddressBook();
    expect(contacts.presentAccessPicker.mock.calls).toHaveLength(0);
    jest.mocked(getPermissionsAsync).mockResolvedValue(LIMITED);
    await readAddressBook();
    expect(contacts.presentAccessPicker.mock.calls).toHaveLength(1);
  });

  test("choosing a contact who wasn't shared says what to do", async () => {
    const getDetails = (): Promise<never> => Promise.reject(new Error("Contact not found"));
    contacts.presentPicker.mockResolvedValue({ getDetails } as never);
    await expect(pickContact?.()).rejects.toMatchObject({
      code: "permission",
      message: expect.stringContaining("contact you chose. Allow it in Settings"),
    });
  });
});
