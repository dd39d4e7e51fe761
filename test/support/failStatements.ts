/** Rejects every statement that matches `pattern`, until the returned function is called. */
export function failStatements(device, pattern) {
  device.beforeStatement = sql => {
    if (pattern.test(sql)) {
      throw new Error('disk I/O error');
    }
  };
  return () => {
    device.beforeStatement = () => undefined;
  };
}
