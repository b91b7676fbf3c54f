// Stands in for the native module of expo-secure-store, whose own validation of keys and values still runs.
export const keychain = new Map<string, { value: string; options: object }>();

export default {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getValueWithKeyAsync: async (key: string) => keychain.get(key)?.value ?? null,
  setValueWithKeyAsync: async (value: string, key: string, options: object) =>
    keychain.set(key, { value, options }),
  deleteValueWithKeyAsync: async (key: string) => keychain.delete(key),
};
