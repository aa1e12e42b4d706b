import type { fuel as english } from '../en/fuel';

export const fuel: typeof english = {};
