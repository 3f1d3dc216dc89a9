import {t} from 'i18next';
import type {LucideIcon} from 'lucide-react-native';
import {Keyboard} from 'react-native';
import {create} from 'zustand';

interface DialogAction {
  label: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export interface MenuAction extends DialogAction {
  icon: LucideIcon;
}

interface Confirmation {
  title: string;
  message: string;
  /** Replaces "Cancel", where that could be mistaken for the action. */
  cancelLabel?: string;
  actions: DialogAction[];
}

export type Dialog =
  {type: 'menu'; actions: MenuAction[]} | ({type: 'confirmation'} & Confirmation);

interface DialogState {
  /** Stays set while the sheet slides out. */
  dialog: Dialog | null;
  isVisible: boolean;
  selectedAction?: DialogAction;
}

export const useDialogStore = create<DialogState>(() => ({dialog: null, isVisible: false}));

function showDialog(dialog: Dialog): void {
  Keyboard.dismiss();
  useDialogStore.setState({dialog, isVisible: true, selectedAction: undefined});
}

export function showMenu(actions: MenuAction[]): void {
  showDialog({type: 'menu', actions});
}

export function showConfirmation(confirmation: Confirmation): void {
  showDialog({type: 'confirmation', ...confirmation});
}

export function closeDialog(selectedAction?: DialogAction): void {
  useDialogStore.setState({isVisible: false, selectedAction});
}

export function showDeletionConfirmation(
  title: string,
  message: string,
  deleteItem: () => void,
): void {
  showConfirmation({
    title,
    message,
    actions: [{label: t('common.delete'), isDestructive: true, onPress: deleteItem}],
  });
}
