// expo-contacts extends native classes as it loads, so it can't be imported without a phone.
export const { ContactField, ContactsSortOrder } = jest.requireActual(
  "../../../node_modules/expo-contacts/src/types/Contact.props",
);
export const requestPermissionsAsync = jest.fn();
export const getPermissionsAsync = jest.fn(async () => ({ granted: false }));
export const Contact = {
  getAllDetails: jest.fn(),
  presentAccessPicker: jest.fn(),
  presentPicker: jest.fn(),
};
