import {t} from 'i18next';
import Flag from 'lucide-react-native/icons/flag';
import {create} from 'zustand';

import type {CreateReportRequest} from '../api/generated';
import type {MenuAction} from './dialogStore';

export type ReportTarget = Pick<CreateReportRequest, 'targetType' | 'targetId'>;

/** `target` stays set while the sheet slides out. */
export const useReportStore = create<{target: ReportTarget | null; isVisible: boolean}>(() => ({
  target: null,
  isVisible: false,
}));

/** Returns the menu action that opens the report sheet. */
export function createReportAction(
  targetType: ReportTarget['targetType'],
  targetId: string,
): MenuAction {
  return {
    icon: Flag,
    label: t(`report.titles.${targetType}`),
    isDestructive: true,
    onPress: () => useReportStore.setState({target: {targetType, targetId}, isVisible: true}),
  };
}

export function closeReportSheet(): void {
  useReportStore.setState({isVisible: false});
}
