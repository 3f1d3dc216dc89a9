import type {ImageStyle} from 'expo-image';
import type {ComponentType} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';

import {useTheme} from '../../context/ThemeContext';
import {Button} from '../ui/Button';
import {Sheet} from '../ui/Sheet';
import {AltTextField} from './AltTextField';
import type {MediaList, MediaListItem} from './useMediaList';

export interface PreviewProps<Item> {
  item: Item;
  style: ImageStyle;
}

interface MediaSheetProps<Item extends MediaListItem> {
  mediaList: MediaList<Item>;
  Preview: ComponentType<PreviewProps<Item>>;
  fileName: string | undefined;
  isVisible: boolean;
  onClose: () => void;
}

/** Edits the order and the alt text of one item. */
export function MediaSheet<Item extends MediaListItem>({
  mediaList,
  Preview,
  fileName,
  isVisible,
  onClose,
}: MediaSheetProps<Item>) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {items, moveItem, setAltText} = mediaList;
  const index = items.findIndex(item => item.fileName === fileName);
  const item = items[index];

  if (!item) {
    return null;
  }
  return (
    <Sheet
      isVisible={isVisible}
      title={
        item.video
          ? t('composer.videoTitle')
          : t('composer.photoTitle', {position: index + 1, total: items.length})
      }
      onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-4 px-4 pb-4 pt-2`}>
        <View style={tw`flex-row items-center gap-3`}>
          <Preview item={item} style={tw`h-40 flex-1 rounded-xl bg-fill`} />
          {items.length > 1 && (
            <View style={tw`flex-1 gap-2`}>
              <Button
                variant="secondary"
                label={t('composer.moveEarlier')}
                disabled={index === 0}
                onPress={() => moveItem(item, index - 1)}
              />
              <Button
                variant="secondary"
                label={t('composer.moveLater')}
                disabled={index === items.length - 1}
                onPress={() => moveItem(item, index + 1)}
              />
              <Button
                variant="secondary"
                label={t('composer.makeCover')}
                disabled={index === 0}
                onPress={() => moveItem(item, 0)}
              />
            </View>
          )}
        </View>
        <AltTextField altText={item.altText} onChange={altText => setAltText(item, altText)} />
      </ScrollView>
    </Sheet>
  );
}
