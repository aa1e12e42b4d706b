import type { OdoUnit } from '@/types/bike.types';
import type { DateOrder, Day } from '@/types/common.types';
import type { DateDoubt, ImportChoices, Sheet, Sliced } from '@/types/import.types';
import { judgeDateOrder } from './dateCells';
import { figureOf, noteMarks, numberStyleOf, type MarkEvidence, type NumberStyle } from './numberCells';
import { hasExtraCells } from './sheet';
import { currencyInHeader, unitInHeader, unitOf } from './signs';
import { inSlices } from './slices';

/** How a file writes its values, judged column by column. */
export interface SheetStyle {
  dateOrder: DateOrder;
  dateDoubt?: DateDoubt;
  odo: NumberStyle;
  cost: NumberStyle;
  costDoubt?: string;
  /** For readings and costs whose own row names none. */
  unit?: OdoUnit;
  currency?: string;
}

interface Evidence extends MarkEvidence {
  signs: Set<string>;
}

function noEvidence(): Evidence {
  return { decimalMarks: new Set(), signs: new Set() };
}

function note(evidence: Evidence, cell: string): void {
  const { digits, sign } = figureOf(cell);
  noteMarks(evidence, digits);
  if (sign) evidence.signs.add(sign);
}

function onlyOne<Value>(values: readonly (Value | undefined)[]): Value | undefined {
  const distinct = new Set(values.filter((value) => value !== undefined));
  return distinct.size === 1 ? [...distinct][0] : undefined;
}

export function* judgeStyle(sheet: Sheet, choices: ImportChoices, today: Day): Sliced<SheetStyle> {
  const { columns, loneMark } = choices;
  const at = (cells: readonly string[], index = -1): string => cells[index] ?? '';
  const rows = sheet.rows.filter((row) => !row.brokenUntil && !hasExtraCells(row, sheet));

  const [odos, costs] = [noEvidence(), noEvidence()];
  // A second header row may hold nothing but units: "miles" beneath "Odometer".
  const [first] = rows;
  const subheaders = first && !/\d/.test(first.cells.join('')) ? first.cells : [];
  yield* inSlices(rows, [0, 0.1], ({ cells }) => {
    note(odos, at(cells, columns.odo));
    note(costs, at(cells, columns.cost));
  });
  const dateCells = rows.map(({ cells }) => at(cells, columns.date));
  const dates = yield* judgeDateOrder(dateCells, today, [0.1, 0.3]);

  const [odo, cost] = [numberStyleOf(odos), numberStyleOf(costs)];
  // A reading has one decimal at most, so its lone mark groups thousands. A cost may be padded to three.
  const odosAgree = (odos.lone || odos.decimalMarks.size > 0) && odo.groupMark === cost.groupMark;
  const costDoubt = costs.decimalMarks.size > 0 || odosAgree ? undefined : costs.lone;
  const asDecimals = { decimalMark: cost.groupMark, groupMark: cost.decimalMark, hasThreeDecimals: true };
  const headerOf = (index?: number): string => `${at(sheet.headers, index)} ${at(subheaders, index)}`;

  return {
    dateOrder: (dates.doubt && choices.dateOrder) ?? dates.order,
    dateDoubt: dates.doubt,
    odo,
    cost: costDoubt && loneMark === 'decimals' ? asDecimals : cost,
    costDoubt,
    unit: unitInHeader(headerOf(columns.odo)) ?? onlyOne([...odos.signs].map(unitOf)),
    currency: currencyInHeader(headerOf(columns.cost), choices.currency),
  };
}
