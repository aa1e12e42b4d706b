import type { DriveFault } from '@/types/drive.types';

/** Carries the cause alone, so that no token or address can reach a message or a log through it. */
export class DriveError extends Error {
  constructor(readonly fault: DriveFault) {
    super(`Drive: ${fault}`);
  }
}

export function faultOf(error: unknown): DriveFault {
  return error instanceof DriveError ? error.fault : 'unexpected';
}
