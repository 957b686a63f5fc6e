export const pickContact = null;
