import { toTenths } from '@/domain/distance';
import { currentReadingOf } from '@/domain/odometer/totals';
import { describeBike, dotted } from '../describe';
import { describeClocks } from '../describeOdometer';
import { aside, facts, section } from './blocks';
import { markup, type Content } from './markup';
import type { Report } from './report';

function describePeriod({ range, t, formats }: Report): string {
  const [from, to] = [range.from, range.to].map((day) => day && formats.date(day));
  if (from && to) return t('exporting.pdf.between', { from, to });
  if (from) return t('exporting.pdf.since', { from });
  return to ? t('exporting.pdf.until', { to }) : t('exporting.pdf.whole');
}

/** The bike as it is today. A replaced odometer shows whatever the range, since a buyer must know of it. */
export function bikeHeader(report: Report): Content {
  const { diary, bike, today, t, formats } = report;
  const current = currentReadingOf(diary, bike);
  const details = facts([
    { label: t('bike.plate'), value: bike.plate },
    { label: t('bike.vin'), value: bike.vin },
    {
      label: t('bike.firstRegistration'),
      value: bike.firstRegistration && formats.date(bike.firstRegistration),
    },
    {
      label: t('odometer.label'),
      value:
        current &&
        t('exporting.pdf.readOn', {
          odo: formats.distance(current.odo, bike.odoUnit),
          date: formats.date(current.date),
        }),
    },
    {
      label: t('exporting.pdf.totalDistance'),
      value:
        current && current.total !== toTenths(current.odo) && formats.distance(current.total, bike.odoUnit),
    },
    { label: t('exporting.pdf.period'), value: describePeriod(report) },
    ...(bike.replacements ?? []).map((replacement) => ({
      label: t('odometer.replaced'),
      value: dotted(formats.date(replacement.date), describeClocks(replacement, bike.odoUnit, t, formats)),
      isWide: true,
    })),
  ]);
  const source = t('exporting.pdf.source', { app: t('common.appName'), date: formats.date(today) });
  return markup`<header>
<p class="kind">${t('exporting.pdf.title')}</p><h1>${bike.name}</h1><p>${describeBike(bike)}</p>${aside(source)}
</header>${details}`;
}

export function workshopNotesSection({ bike: { pinnedNotes }, parts, t }: Report): Content {
  return (
    parts.notes &&
    pinnedNotes &&
    section(t('bike.pinnedNotes'), markup`<p class="lines">${pinnedNotes}</p>`, 'short')
  );
}
