export const secrets = new Map<string, string>();

export const getItemAsync = async (key: string): Promise<string | null> => secrets.get(key) ?? null;

export async function setItemAsync(key: string, value: string): Promise<void> {
  secrets.set(key, value);
}

export async function deleteItemAsync(key: string): Promise<void> {
  secrets.delete(key);
}
