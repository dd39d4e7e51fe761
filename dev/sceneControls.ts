import type { Fault } from './services/faults';

export interface SceneSetup {
  /** URL parameters, without the question mark. */
  queryString: string;
  /** SQL that changes the data before the app starts. */
  statements: string[];
  faults: Fault[];
}

/** What e2e/screenshots/ needs to reach a state that no tap leads to. */
export interface SceneControls {
  /** Starts the app again, without a reload, on a copy of the stored data. */
  startScene(setup: SceneSetup): Promise<void>;
  addFault(fault: Fault): void;
  /** Changes the data without the app's knowledge. */
  executeSql(statement: string): Promise<void>;
  waitForThumbnails(): Promise<void>;
}

declare global {
  interface Window {
    sceneControls: SceneControls;
  }
}
