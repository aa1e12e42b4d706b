import type { paid as english } from '../en/paid';

export const paid: typeof english = {};
