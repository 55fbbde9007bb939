export const createMemoryStorage = () => {
  const values = new Map<string, string>();
  return {
    getAllKeys: async () => [...values.keys()],
    multiGet: async keys => keys.map(key => [key, values.get(key) ?? null]),
    multiSet: async entries => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async keys => keys.forEach(key => values.delete(key)),
  };
};
