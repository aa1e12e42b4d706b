import type { ComponentType } from 'react';
import { BackupScreen } from '@/components/main/Backup/BackupScreen';
import { BikeFormScreen } from '@/components/main/Bike/BikeFormScreen';
import { BikeNotesScreen } from '@/components/main/Bike/BikeNotesScreen';
import { BikeScreen } from '@/components/main/Bike/BikeScreen';
import { OdometerScreen } from '@/components/main/Bike/OdometerScreen';
import { ReplacementScreen } from '@/components/main/Bike/ReplacementScreen';
import { ExportScreen } from '@/components/main/Export/ExportScreen';
import { FuelFormScreen } from '@/components/main/Fuel/FuelFormScreen';
import { ReorderScreen } from '@/components/main/Garage/ReorderScreen';
import { ImportScreen } from '@/components/main/Import/ImportScreen';
import { ReminderDoneScreen } from '@/components/main/Reminder/ReminderDoneScreen';
import { ReminderFormScreen } from '@/components/main/Reminder/ReminderFormScreen';
import { CostsScreen } from '@/components/main/Service/CostsScreen';
import { ServiceFormScreen } from '@/components/main/Service/ServiceFormScreen';
import { ServiceRecordScreen } from '@/components/main/Service/ServiceRecordScreen';
import { UpgradeScreen } from '@/components/main/Upgrade/UpgradeScreen';
import type { ScreenProps, StackRoutes } from '@/types/navigation.types';
import { HomeTabs } from './HomeTabs';

/** Functions, so that a screen's code first runs when the rider first opens it. */
export const SCREENS: { [Name in keyof StackRoutes]: () => ComponentType<ScreenProps<Name>> } = {
  Home: () => HomeTabs,
  Reorder: () => ReorderScreen,
  Bike: () => BikeScreen,
  BikeForm: () => BikeFormScreen,
  BikeNotes: () => BikeNotesScreen,
  Odometer: () => OdometerScreen,
  Replacement: () => ReplacementScreen,
  ServiceForm: () => ServiceFormScreen,
  ServiceRecord: () => ServiceRecordScreen,
  Costs: () => CostsScreen,
  FuelForm: () => FuelFormScreen,
  ReminderForm: () => ReminderFormScreen,
  ReminderDone: () => ReminderDoneScreen,
  Export: () => ExportScreen,
  Import: () => ImportScreen,
  Backup: () => BackupScreen,
  Upgrade: () => UpgradeScreen,
};
