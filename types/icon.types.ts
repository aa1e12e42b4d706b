import type glyphs from '@/assets/fonts/icons.json';

export type IconName = keyof typeof glyphs;
