import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ActionButton, AppText, CurrencyButton, layout } from '@/components/main/shared';
import { openPoint } from '@/domain/import/preview';
import { useTranslation } from '@/hooks/useTranslation';
import type { OpenFile } from '@/store/import/thunks';
import type { ImportChoices } from '@/types/import.types';
import { ColumnList } from './ColumnList';
import { Doubts } from './Doubts';
import { Findings } from './Findings';
import { SampleRecords } from './SampleRecords';

interface FilePreviewProps {
  file: OpenFile;
  onChange: (choices: Partial<ImportChoices>) => unknown;
  onChooseFile: () => unknown;
}

export function FilePreview({ file, onChange, onChooseFile }: FilePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { name, sheet, preview, choices } = file;
  const isSettled = !openPoint(preview, choices);
  return (
    <>
      <View style={layout.spread}>
        <AppText variant="strong" style={layout.shrink}>
          {name}
        </AppText>
        <ActionButton look="plain" label={t('importing.choose')} onPress={onChooseFile} />
      </View>
      <Doubts preview={preview} choices={choices} onChange={onChange} />
      {isSettled && <Findings sheet={sheet} preview={preview} />}
      {isSettled && <SampleRecords preview={preview} />}
      {preview.usesChosenCurrency && (
        <View style={layout.spread}>
          <AppText style={layout.shrink}>{t('importing.currency')}</AppText>
          <CurrencyButton value={choices.currency} onChange={(currency) => onChange({ currency })} />
        </View>
      )}
      <ColumnList sheet={sheet} columns={choices.columns} onChange={onChange} />
    </>
  );
}
