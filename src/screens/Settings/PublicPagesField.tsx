import Globe from 'lucide-react-native/icons/globe';
import {useTranslation} from 'react-i18next';

import {ListGroup} from '../../components/ui/ListRow';
import {Section} from '../../components/ui/Section';
import {SwitchRow} from '../../components/ui/SwitchRow';
import {Text} from '../../components/ui/Text';
import {useAccount} from '../../hooks/useAccount';
import {usePublicPagesMutation} from '../../hooks/usePublicPages';

export function PublicPagesField() {
  const {t} = useTranslation();
  const {hasPublicPages} = useAccount();
  const mutation = usePublicPagesMutation();
  return (
    <Section title={t('publicPages.title')}>
      <ListGroup>
        <SwitchRow
          icon={Globe}
          label={t('publicPages.label')}
          isOn={mutation.isPending ? mutation.variables : hasPublicPages}
          disabled={mutation.isPending}
          onChange={mutation.mutate}
        />
      </ListGroup>
      <Text variant="secondary" color="muted">
        {t('publicPages.hint')}
      </Text>
    </Section>
  );
}
