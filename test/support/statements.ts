/** Holds each statement that matches `pattern` until the returned function is called. */
export function holdStatements(device, pattern) {
  let release;
  const released = new Promise(resolve => {
    release = resolve;
  });
  device.beforeStatement = sql => pattern.test(sql) && released;
  return release;
}

/** Fails each statement that matches `pattern` until the returned function is called. */
export function failStatements(
  device,
  pattern,
  error = new Error('disk I/O error'),
) {
  device.beforeStatement = sql => {
    if (pattern.test(sql)) {
      throw error;
    }
  };
  return () => {
    device.beforeStatement = () => undefined;
  };
}
