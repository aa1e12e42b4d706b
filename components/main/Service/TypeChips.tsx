import type { ReactElement } from 'react';
import { Chip, FieldGroup, SERVICE_ICONS } from '@/components/main/shared';
import { useTranslation } from '@/hooks/useTranslation';
import { SERVICE_TYPES, type ServiceType } from '@/types/service.types';

interface TypeChipsProps {
  value: readonly ServiceType[];
  error?: string;
  onChange: (types: ServiceType[]) => void;
}

export function TypeChips({ value, error, onChange }: TypeChipsProps): ReactElement {
  const { t, serviceNames } = useTranslation();
  const toggle = (toggled: ServiceType): void =>
    onChange(SERVICE_TYPES.filter((type) => value.includes(type) !== (type === toggled)));
  return (
    <FieldGroup label={t('service.work')} error={error}>
      {SERVICE_TYPES.map((type) => (
        <Chip
          key={type}
          role="checkbox"
          icon={SERVICE_ICONS[type]}
          label={serviceNames[type]}
          selected={value.includes(type)}
          onPress={() => toggle(type)}
        />
      ))}
    </FieldGroup>
  );
}
