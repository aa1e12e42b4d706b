import type { StartListening } from '../state';

export function listenForNotificationWork(_startListening: StartListening): void {}
