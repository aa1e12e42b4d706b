import icons from '@/assets/fonts/DiaryIcons.ttf';
import bold from '@/assets/fonts/Inter-Bold.ttf';
import regular from '@/assets/fonts/Inter-Regular.ttf';
import semiBold from '@/assets/fonts/Inter-SemiBold.ttf';

/** Each is an asset's number on a phone, and its address in a browser. */
export const FONT_FILES = {
  'Inter-Regular': regular,
  'Inter-SemiBold': semiBold,
  'Inter-Bold': bold,
  DiaryIcons: icons,
};
