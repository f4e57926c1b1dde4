export interface SystemActions {
  /** Opens `url` in the system browser. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  copyText(text: string): Promise<void>;
}
