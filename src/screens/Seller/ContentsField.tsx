import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {nanoid} from 'nanoid/non-secure';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {FieldNote} from '../../components/ui/FieldError';
import {Text} from '../../components/ui/Text';
import {MAX_CONTENT_COUNT} from '../../config/tokenLimits';
import {useTheme} from '../../context/ThemeContext';
import type {MenuAction} from '../../stores/dialogStore';
import {ContentCard} from './ContentCard';
import type {ContentType, FormContent} from './formContents';
import {describeContentLimits, usePickContent} from './usePickContent';

interface ContentsFieldProps {
  type: ContentType;
  contents: FormContent[];
  hasBuyers: boolean;
  error: string | undefined;
  disabled: boolean;
  /** Takes an updater, because the list can change while a picker is copying a large file. */
  onChange: (update: (contents: FormContent[]) => FormContent[]) => void;
}

function moveItem(items: FormContent[], fromIndex: number, toIndex: number): FormContent[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

export function ContentsField({
  type,
  contents,
  hasBuyers,
  error,
  disabled,
  onChange,
}: ContentsFieldProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const pickContent = usePickContent(type);

  function updateContent({rowKey}: FormContent, changes: Partial<FormContent> | undefined) {
    onChange(items => items.map(item => (item.rowKey === rowKey ? {...item, ...changes} : item)));
  }

  async function addContent() {
    const picked = await pickContent();
    if (picked) {
      onChange(items => [...items, {rowKey: nanoid(), title: '', isPreview: false, ...picked}]);
    }
  }

  function listActions(content: FormContent, index: number): MenuAction[] {
    const isRemovable = !hasBuyers || !content.saved?.byteSize;
    const actions = [
      index > 0 && {
        icon: ArrowUp,
        label: t('contentEditor.moveUp'),
        onPress: () => onChange(items => moveItem(items, index, index - 1)),
      },
      index < contents.length - 1 && {
        icon: ArrowDown,
        label: t('contentEditor.moveDown'),
        onPress: () => onChange(items => moveItem(items, index, index + 1)),
      },
      {
        icon: RefreshCw,
        label: t(`contentEditor.${type}.replace`),
        onPress: async () => updateContent(content, await pickContent()),
      },
      isRemovable && {
        icon: Trash,
        label: t('contentEditor.remove'),
        isDestructive: true,
        onPress: () => onChange(items => items.filter(({rowKey}) => rowKey !== content.rowKey)),
      },
    ];
    return actions.filter(action => action !== false);
  }

  return (
    <View style={tw`gap-2`}>
      <Text variant="secondaryStrong">{t(`contentEditor.${type}.listLabel`)}</Text>
      {contents.map((content, index) => (
        <ContentCard
          key={content.rowKey}
          type={type}
          content={content}
          position={index + 1}
          actions={listActions(content, index)}
          showsError={error !== undefined}
          disabled={disabled}
          onChange={changes => updateContent(content, changes)}
        />
      ))}
      {contents.length < MAX_CONTENT_COUNT && (
        <Button
          variant="tinted"
          icon={Plus}
          label={t(`contentEditor.${type}.add`)}
          disabled={disabled}
          onPress={addContent}
        />
      )}
      <FieldNote
        hint={hasBuyers ? t('contentEditor.soldHint') : describeContentLimits(type)}
        error={contents.length === 0 ? error : undefined}
      />
    </View>
  );
}
