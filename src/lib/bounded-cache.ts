/** Returns a get-or-compute function that keeps the `capacity` most recently added values. */
export function createBoundedCache<Value>(capacity: number) {
  const values = new Map<string, Value>();
  return (key: string, compute: () => Value): Value => {
    const cached = values.get(key);
    if (cached !== undefined) return cached;
    const value = compute();
    const [oldestKey] = values.keys();
    if (values.size >= capacity && oldestKey !== undefined) values.delete(oldestKey);
    values.set(key, value);
    return value;
  };
}
