import type {LucideIcon} from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import {useTranslation} from 'react-i18next';

import type {LegalDocumentName} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {ListRow} from '../ui/ListRow';

const ICON_BY_NAME: Record<LegalDocumentName, LucideIcon> = {
  rules: HeartHandshake,
  terms: FileText,
  privacy: LockKeyhole,
};

export function LegalRow({name}: {name: LegalDocumentName}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return (
    <ListRow
      icon={ICON_BY_NAME[name]}
      label={t(`legal.${name}`)}
      onPress={() => navigation.navigate('Legal', {name})}
    />
  );
}
