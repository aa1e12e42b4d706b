/** Only `notOwned` takes the full version away: a store that is slow or unreachable is never a refund. */
export type StoreAnswer =
  | { kind: 'owned'; token: string }
  | { kind: 'notOwned' | 'pending' | 'cancelled' | 'unreachable' | 'refused' };

export const STAND_IN_STATES = ['notOwned', 'owned', 'pending', 'error'] as const;
export type StandInState = (typeof STAND_IN_STATES)[number];

export interface StandInControls {
  read(): Promise<StandInState>;
  set(state: StandInState): Promise<void>;
}

/** The one-time purchase. No call rejects. */
export interface Billing {
  buy(): Promise<StoreAnswer>;
  /** May ask the rider to sign in to the store. */
  restore(): Promise<StoreAnswer>;
  /** Never shows the rider anything. */
  isOwned(): Promise<StoreAnswer>;
  /** As the store writes it, or nothing while the store does not say. */
  price(): Promise<string | undefined>;
  /** Calls back when a purchase changes with no `buy` waiting, as when a slow payment clears. */
  watch(onChange: () => void): void;
  /** Present only where no real store is behind the calls. */
  standIn?: StandInControls;
}
