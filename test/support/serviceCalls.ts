/** Returns the list to which every later call of the fake `services` is added. */
export function recordServiceCalls(services) {
  const calls = [];
  for (const service of services) {
    for (const [name, method] of Object.entries(service)) {
      // Only the fakes themselves call writeBytes.
      if (typeof method === 'function' && name !== 'writeBytes') {
        service[name] = (...parameters) => {
          calls.push({ name, path: parameters[0] });
          return method(...parameters);
        };
      }
    }
  }
  return calls;
}
