import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { NativeModules } from 'react-native';
import { createAppRuntime } from '../../src/runtime';
import { createNativeSqliteDriver } from '../../src/services/native/sqliteDriver';
import { createFakeServices } from '../fakes/createFakeServices';
import { createSqliteBridge } from '../fakes/sqliteBridge';
import { assertAndroid7AcceptsSql } from './android7Sql';
import { seedRecords } from './records';

const devices = [];

// The library shares its connections by name, so each device uses its file path as the name.
NativeModules.SQLite = createSqliteBridge(SqlJs, filePath => filePath);

/** The phone's SQLite adapter for one process. After `kill`, it never answers again. */
function createProcessDriver(device) {
  const nativeDriver = createNativeSqliteDriver(
    device.services.fileStore.documentDirectory,
  );
  let connection = null;
  let isAlive = true;

  async function executeStatement(sql, parameters) {
    await device.beforeStatement(sql, parameters);
    if (!isAlive) {
      return new Promise(() => {});
    }
    assertAndroid7AcceptsSql(sql);
    device.statements.push({ sql, parameters });
    return connection.execute(sql, parameters);
  }

  async function closeConnection() {
    const closingConnection = connection;
    connection = null;
    // The library refuses to close while a statement is in flight.
    await closingConnection?.execute('SELECT 1').catch(() => undefined);
    await closingConnection?.close();
  }

  return {
    getDatabasePath: nativeDriver.getDatabasePath,
    async open(databaseName) {
      if (!isAlive) {
        return new Promise(() => {});
      }
      connection = await nativeDriver.open(
        nativeDriver.getDatabasePath(databaseName),
      );
      return { execute: executeStatement, close: closeConnection };
    },
    kill() {
      isAlive = false;
      return closeConnection();
    },
  };
}

/**
 * A phone with a fresh install: fake services, real files and real SQLite
 * behind the real driver library. It is removed after the test.
 */
export function createDevice({ languageTag, now } = {}) {
  const rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'jawla-'));

  const device = {
    rootDirectory,
    services: createFakeServices({ rootDirectory, languageTag, now }),
    /** The runtime of the current process. */
    runtime: null,
    /** Every statement sent to SQLite, in order. */
    statements: [],
    /** Replace it to delay or fail a statement. */
    beforeStatement: (_sql, _parameters) => undefined,

    /** Ends the process without warning: an open transaction and unsaved text are lost. */
    async kill() {
      device.runtime.autosave.discardDrafts();
      await device.runtime.services.sqliteDriver.kill();
    },
    async relaunch() {
      await device.kill();
      startProcess();
    },
  };

  function startProcess() {
    device.runtime = createAppRuntime({
      ...device.services,
      sqliteDriver: createProcessDriver(device),
    });
  }

  startProcess();
  devices.push(device);
  return device;
}

/** A phone that holds `records`, which are the argument of seedRecords. */
export async function createDeviceWith(records, options) {
  const device = createDevice(options);
  await seedRecords(device, records);
  return device;
}

/** The paths of all files under the media root, each starting with its media directory's name. */
export function listMediaFiles(device) {
  const mediaRoot = `${device.services.fileStore.documentDirectory}/media`;
  if (!fs.existsSync(mediaRoot)) {
    return [];
  }
  return fs
    .readdirSync(mediaRoot, { recursive: true })
    .filter(name => fs.statSync(path.join(mediaRoot, name)).isFile())
    .sort();
}

afterEach(async () => {
  for (const device of devices.splice(0)) {
    await device.kill();
    fs.rmSync(device.rootDirectory, { recursive: true, force: true });
  }
});
