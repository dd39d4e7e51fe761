export type FlagName = 'notificationPermissionRequested';

/** Small facts about this installation, which a backup does not carry. */
export interface FlagStore {
  hasFlag(name: FlagName): Promise<boolean>;
  setFlag(name: FlagName): Promise<void>;
}
