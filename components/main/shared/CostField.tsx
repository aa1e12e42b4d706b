import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldBinding } from '@/hooks/useForm';
import { CurrencyButton } from './CurrencyButton';
import { NumberField } from './NumberField';

export function CostField({ currency, ...cost }: FieldBinding & { currency: FieldBinding }): ReactElement {
  const { t } = useTranslation();
  return (
    <NumberField
      label={t('form.cost')}
      suffix={<CurrencyButton value={currency.value} onChange={currency.onChange} />}
      {...cost}
    />
  );
}
