import type { StartListening } from '../state';

export function listenForPaidWork(_startListening: StartListening): void {}
