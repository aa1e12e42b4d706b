import type { AppThunk } from './state';

export function feelSaved(): AppThunk<void> {
  return (_dispatch, _getState, services) => services.haptic();
}
