import Eye from 'lucide-react-native/icons/eye';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {formatContentSize} from '../../components/product/productLabels';
import {Card} from '../../components/ui/Card';
import {FieldError} from '../../components/ui/FieldError';
import {MenuButton} from '../../components/ui/MenuButton';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {TextField} from '../../components/ui/TextField';
import {useTheme} from '../../context/ThemeContext';
import type {MenuAction} from '../../stores/dialogStore';
import {type ContentType, type FormContent, validateContentTitle} from './formContents';
import {describeContentLimits} from './usePickContent';

interface ContentCardProps {
  type: ContentType;
  content: FormContent;
  position: number;
  actions: MenuAction[];
  showsError: boolean;
  disabled: boolean;
  onChange: (changes: Partial<FormContent>) => void;
}

export function ContentCard({
  type,
  content,
  position,
  actions,
  showsError,
  disabled,
  onChange,
}: ContentCardProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const {saved, newVersion} = content;
  const label = t(`contentEditor.${type}.titleLabel`, {position});
  const failureCode = newVersion ? null : saved?.pendingFailureCode;

  function describeVersion(): string | undefined {
    if (newVersion) {
      return t('contentEditor.notUploaded', {size: formatContentSize(newVersion)});
    }
    if (saved?.pendingStatus === 'processing' || saved?.pendingStatus === 'held') {
      return t(`seller.mediaStatuses.${saved.pendingStatus}`);
    }
    return saved && formatContentSize(saved);
  }

  return (
    <Card>
      <View style={tw`gap-1.5 border-b border-border p-3`}>
        <TextField
          label={label}
          value={content.title}
          hint={describeVersion()}
          error={showsError ? validateContentTitle(type, content.title) : undefined}
          readOnly={disabled}
          autoCorrect={type === 'lesson'}
          onChangeText={title => onChange({title})}
          trailing={
            !disabled && (
              <MenuButton label={t('contentEditor.options', {position})} actions={actions} />
            )
          }
        />
        {failureCode && (
          <FieldError
            message={
              failureCode === 'video_too_long'
                ? describeContentLimits(type)
                : t(`errors.${failureCode}`)
            }
          />
        )}
      </View>
      <SwitchRow
        icon={Eye}
        label={t('library.contentStates.preview')}
        isOn={content.isPreview}
        disabled={disabled}
        onChange={isPreview => onChange({isPreview})}
      />
    </Card>
  );
}
