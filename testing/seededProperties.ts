import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 1885, numRuns: 100 });
