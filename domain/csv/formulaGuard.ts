/**
 * Text that a spreadsheet would run, which the export guards with an apostrophe.
 * Text that looks guarded already gets one too, so that taking one off always gives the original.
 */
export const NEEDS_GUARD = /^['\s]*[=+\-@]/;

export function withoutGuard(cell: string): string {
  return cell.startsWith("'") && NEEDS_GUARD.test(cell) ? cell.slice(1) : cell;
}
