// Expo's command line, with no telemetry and no calls to Expo's servers.
import { createRequire } from 'node:module';

process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TELEMETRY ??= '1';
// Hermes's compiler has no build for Arm, except on a Mac.
const lacksHermes = process.arch.startsWith('arm') && process.platform !== 'darwin';
if (lacksHermes && process.argv[2] === 'export') process.argv.push('--no-bytecode');

createRequire(import.meta.url)('expo/bin/cli');
