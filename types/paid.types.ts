import type { Billing } from './billing.types';
import type { Drive, DriveAccount } from './drive.types';

export type SecretName = 'purchaseToken' | 'driveRefreshToken';

/** The phone's secure storage, which no backup or export reads. */
export interface Secrets {
  read(name: SecretName): Promise<string | null>;
  write(name: SecretName, value: string): Promise<void>;
  forget(name: SecretName): Promise<void>;
}

export interface Network {
  isOnline(): Promise<boolean>;
  /** Calls back once, when a connection returns. A later callback replaces an earlier one. */
  onceOnline(callback: () => void): void;
}

export interface PaidServices {
  billing: Billing;
  secrets: Secrets;
  drive: Drive;
  driveAccount: DriveAccount;
  network: Network;
  /** Of the text's UTF-8 bytes, in hex, as Drive reports it. */
  md5: (text: string) => Promise<string>;
  /** Asks the phone to wake the app now and then for the daily backup, or to stop doing so. */
  wantBackgroundSlots: (isWanted: boolean) => Promise<void>;
}
