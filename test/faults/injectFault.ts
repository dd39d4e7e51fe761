const FILE_SERVICE_NAMES = [
  'fileStore',
  'imageResizer',
  'archiver',
  'documentPicker',
  'photoPicker',
];
const WRITING_METHOD_NAMES = [
  'writeFile',
  'resizeImage',
  'createArchive',
  'extractArchive',
  'pickFile',
];

export const FAULT_KINDS = ['an error', 'process death'];

const neverSettle = () => new Promise(() => {});

/**
 * Numbers every SQL statement and file operation of the current process, and
 * fails the one at `faultIndex`. A failed write leaves half of its file. After
 * process death, no operation starts or answers.
 */
export function injectFault(device, { faultIndex, kind } = {}) {
  const { services } = device.runtime;
  const error = new Error('disk I/O error');
  const operationNames = [];
  let isDead = false;
  let reportDeath;
  const death = new Promise(resolve => (reportDeath = resolve));

  async function runOperation(name, operation, isWrite = false) {
    if (isDead) {
      return neverSettle();
    }
    operationNames.push(name);
    if (operationNames.length - 1 !== faultIndex) {
      return operation();
    }
    isDead = kind === 'process death';
    if (isWrite) {
      device.services.fileStore.failNextWrite({ error });
      await expect(operation()).rejects.toBe(error);
    }
    if (isDead) {
      reportDeath();
      return neverSettle();
    }
    throw error;
  }

  function interceptMethods(serviceName) {
    const service = device.services[serviceName];
    const intercepted = { ...service };
    for (const [name, method] of Object.entries(service)) {
      if (typeof method === 'function') {
        intercepted[name] = (...parameters) =>
          runOperation(
            `${serviceName}.${name}`,
            () => method(...parameters),
            WRITING_METHOD_NAMES.includes(name),
          );
      }
    }
    return intercepted;
  }

  for (const serviceName of FILE_SERVICE_NAMES) {
    services[serviceName] = interceptMethods(serviceName);
  }
  device.beforeStatement = sql => runOperation(sql, () => undefined);

  return {
    operationNames,
    death,
    /** Stops numbering statements, so that the test and the next process can run theirs. */
    release() {
      device.beforeStatement = () => undefined;
    },
  };
}
