export const mapValues = <Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value) => Result
): Record<Key, Result> =>
  Object.fromEntries(
    Object.entries<Value>(record).map(([key, value]) => [key, transform(value)])
  ) as Record<Key, Result>;
