import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {closeDialog, type Dialog, useDialogStore} from '../../stores/dialogStore';
import {Button} from './Button';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

/** Renders the sheet of `showMenu` and `showConfirmation`. */
export function DialogHost() {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {dialog, isVisible, selectedAction} = useDialogStore();

  // The action runs once the sheet is hidden: iOS cannot present a modal while another one closes.
  return (
    <Sheet isVisible={isVisible} onClose={() => closeDialog()} onHidden={selectedAction?.onPress}>
      <ScrollView bounces={false}>
        {dialog && <DialogContent dialog={dialog} />}
        <Button
          variant="secondary"
          label={(dialog?.type === 'confirmation' && dialog.cancelLabel) || t('common.cancel')}
          onPress={closeDialog}
          style={tw`mx-4 mb-4 mt-2`}
        />
      </ScrollView>
    </Sheet>
  );
}

function DialogContent({dialog}: {dialog: Dialog}) {
  const {tw} = useTheme();

  if (dialog.type === 'menu') {
    return dialog.actions.map(action => (
      <ListRow
        key={action.label}
        {...action}
        hasChevron={false}
        onPress={() => closeDialog(action)}
      />
    ));
  }
  return (
    <View style={tw`gap-2 px-4 pt-3`}>
      <Text role="heading" variant="heading">
        {dialog.title}
      </Text>
      <Text color="muted" style={tw`mb-3`}>
        {dialog.message}
      </Text>
      {dialog.actions.map(action => (
        <Button
          key={action.label}
          variant={action.isDestructive ? 'destructive' : 'primary'}
          label={action.label}
          onPress={() => closeDialog(action)}
        />
      ))}
    </View>
  );
}
