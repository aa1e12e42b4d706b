import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, FieldNote, Icon, Tappable, layout } from '@/components/main/shared';
import { assignColumn, sampleOf, spareColumns } from '@/domain/import/columns';
import { useDialog } from '@/hooks/useDialog';
import { themed } from '@/hooks/usePalette';
import { useTranslation } from '@/hooks/useTranslation';
import {
  CHOSEN_COLUMNS,
  type ChosenColumn,
  type Columns,
  type ImportChoices,
  type Sheet,
} from '@/types/import.types';
import { columnName, excerptOf } from '@/utils/csv/describeRows';
import { dotted } from '@/utils/describe';

const LABELS = {
  date: 'form.date',
  odo: 'odometer.label',
  work: 'service.work',
  cost: 'form.cost',
  currency: 'form.currency',
  workshop: 'service.workshop',
  notes: 'form.notes',
} as const;

interface ColumnListProps {
  sheet: Sheet;
  columns: Columns;
  onChange: (choices: Partial<ImportChoices>) => unknown;
}

/** Which column of the file became what, and the way to change it. */
export function ColumnList({ sheet, columns, onChange }: ColumnListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const showDialog = useDialog();
  const spare = spareColumns(sheet, columns).map((index) => columnName(sheet, index, t));

  const choose = async (column: ChosenColumn): Promise<void> => {
    const offered = [...sheet.headers.keys()].flatMap((index) => {
      const sample = sampleOf(sheet, index);
      const label = dotted(columnName(sheet, index, t), sample && excerptOf(sample, 24));
      return sample || sheet.headers[index] ? [{ index, label }] : [];
    });
    const chosen = await showDialog<{ index?: number }>({
      title: t(LABELS[column]),
      layout: 'chips',
      choices: [...offered, { index: undefined, label: t('importing.noColumn') }].map(({ index, label }) => ({
        value: { index },
        label,
        selected: index === columns[column],
      })),
    });
    if (!chosen) return;
    // An answer about one column says nothing about another.
    onChange({
      columns: assignColumn(columns, column, chosen.index),
      ...(column === 'date' && { dateOrder: undefined }),
      ...(column === 'cost' && { loneMark: undefined }),
    });
  };

  return (
    <>
      <AppText role="heading" variant="heading">
        {t('importing.columns')}
      </AppText>
      <View>
        {CHOSEN_COLUMNS.map((column) => {
          const index = columns[column];
          const isMissing = index === undefined && (column === 'date' || column === 'odo');
          const unset = t(isMissing ? 'importing.chooseColumn' : 'importing.noColumn');
          const name = index === undefined ? unset : columnName(sheet, index, t);
          return (
            <Tappable
              key={column}
              aria-label={`${t(LABELS[column])}: ${name}`}
              onPress={() => choose(column)}
              style={[layout.spread, styles.row]}
            >
              <AppText>{t(LABELS[column])}</AppText>
              <View style={[layout.row, layout.shrink]}>
                <AppText
                  variant="label"
                  tone={isMissing ? 'danger' : index === undefined ? 'muted' : 'accent'}
                  style={layout.shrink}
                >
                  {name}
                </AppText>
                <Icon name="chevron-down" />
              </View>
            </Tappable>
          );
        })}
      </View>
      {spare.length > 0 && <FieldNote hint={t('importing.spare', { columns: spare.join(', ') })} />}
      {sheet.titles.length > 0 && (
        <FieldNote
          hint={t('importing.titles', { text: sheet.titles.map((title) => excerptOf(title)).join(' / ') })}
        />
      )}
    </>
  );
}

const useStyles = themed((palette) =>
  StyleSheet.create({
    row: {
      alignContent: 'center',
      paddingVertical: 4,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.border,
    },
  }),
);
