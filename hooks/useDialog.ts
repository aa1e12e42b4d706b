import { createContext, useContext } from 'react';
import type { IconName } from '@/types/icon.types';

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  look?: 'filled' | 'outlined' | 'danger';
  selected?: boolean;
}

export interface DialogRequest<Value> {
  title: string;
  message?: string;
  /** `buttons` answer a question, a `menu` lists actions, and `chips` pick one of many short values. */
  layout?: 'buttons' | 'menu' | 'chips';
  /** `false` leaves a choice out. */
  choices: readonly (Choice<Value> | false)[];
  /** The button that chooses nothing; "Cancel" by default. */
  dismissLabel?: string;
}

/** Resolves to the chosen value, or to nothing when the rider dismisses the dialog. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | undefined>;

export const DialogContext = createContext<ShowDialog | undefined>(undefined);

export function useDialog(): ShowDialog {
  const showDialog = useContext(DialogContext);
  if (!showDialog) throw new Error('A dialog needs a DialogHost above it.');
  return showDialog;
}
