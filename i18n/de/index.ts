import { common } from './common';
import { exporting } from './exporting';
import { forms } from './forms';
import { fuel } from './fuel';
import { garage } from './garage';
import { importing } from './importing';
import { paid } from './paid';
import { reminder } from './reminder';
import { service } from './service';
import { settings } from './settings';

export const de = {
  ...common,
  ...exporting,
  ...forms,
  ...fuel,
  ...garage,
  ...importing,
  ...paid,
  ...reminder,
  ...service,
  ...settings,
  problem: { ...forms.problem, ...reminder.reminderProblem },
};
