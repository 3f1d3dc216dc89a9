import {useNavigation} from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {IconButton} from '../ui/IconButton';
import {HeaderBar, HeaderTitle} from './HeaderBar';

/** `children` are up to two buttons at the end of the header. */
export function FloatingHeader({title, children}: PropsWithChildren<{title?: string}>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useNavigation();

  return (
    <>
      {title !== undefined && (
        <View style={tw`absolute inset-x-0 top-0`}>
          <HeaderBar>
            <View style={tw`flex-1 items-center px-25`}>
              <HeaderTitle title={title} />
            </View>
          </HeaderBar>
        </View>
      )}
      <IconButton
        icon={ChevronLeft}
        variant="filled"
        label={t('common.back')}
        onPress={navigation.goBack}
        style={tw`absolute start-3 top-1.5`}
      />
      <View style={tw`absolute end-3 top-1.5 flex-row`}>{children}</View>
    </>
  );
}
