import type { exporting as english } from '../en/exporting';

export const exporting: typeof english = {};
