export interface UrlOpener {
  /** 'unavailable' when no app handles the URL. */
  openUrl(url: string): Promise<'opened' | 'unavailable'>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
}
