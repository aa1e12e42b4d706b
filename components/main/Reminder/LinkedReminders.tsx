import type { ReactElement } from 'react';
import type { Form } from '@/hooks/useForm';
import type { Bike } from '@/types/bike.types';
import type { ServiceForm } from '@/types/service.types';

export function LinkedReminders(_props: { bike: Bike; form: Form<ServiceForm> }): ReactElement | null {
  return null;
}
