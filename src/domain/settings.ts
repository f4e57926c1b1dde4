export const LOCK_TIMEOUTS_SEC = [0, 60, 300] as const;

/** The PIN salt and hash are in secure storage, never here. */
export interface Settings {
  disclaimerAccepted: boolean;
  lockEnabled: boolean;
  biometricEnabled: boolean;
  lockTimeoutSec: (typeof LOCK_TIMEOUTS_SEC)[number];
  notificationsAsked: boolean;
  /** The timestamp of the user's latest edit to a stay, document or rule. */
  lastChangedAt: number | null;
  lastExportAt: number | null;
  backupPromptDismissedAt: number | null;
}

export const DEFAULT_SETTINGS: Settings = {
  disclaimerAccepted: false,
  lockEnabled: false,
  biometricEnabled: false,
  lockTimeoutSec: 60,
  notificationsAsked: false,
  lastChangedAt: null,
  lastExportAt: null,
  backupPromptDismissedAt: null,
};
