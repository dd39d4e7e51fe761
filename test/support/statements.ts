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

/** Holds each statement that matches `pattern`, and fails it when the returned function is called. */
export function holdFailingStatements(device, pattern) {
  const release = holdStatements(device, pattern);
  const holdStatement = device.beforeStatement;
  device.beforeStatement = sql =>
    pattern.test(sql) &&
    holdStatement(sql).then(() => Promise.reject(new Error('disk I/O error')));
  return release;
}
