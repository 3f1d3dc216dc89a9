import EyeOff from 'lucide-react-native/icons/eye-off';
import {useTranslation} from 'react-i18next';

import type {ModerationState} from '../../api/generated';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {Button} from '../ui/Button';
import {Notice} from '../ui/Notice';
import {Pill} from '../ui/Pill';

/** Tells an author that others cannot see their content. */
export function ModerationNotice({
  state,
  isProfile = false,
}: {
  state: ModerationState;
  isProfile?: boolean;
}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();

  return state === 'visible' ? null : (
    <Notice
      tone={state === 'held' ? 'warning' : 'danger'}
      icon={EyeOff}
      title={t(`accountStatus.states.${state}.title`)}
      message={t(`accountStatus.states.${state}.${isProfile ? 'profileMessage' : 'message'}`)}
      action={
        state === 'hidden' && (
          <Button
            isCompact
            variant="outlined"
            label={t('accountStatus.seeWhy')}
            onPress={() => navigation.navigate('AccountStatus')}
          />
        )
      }
    />
  );
}

export function ModerationPill({state}: {state: ModerationState}) {
  const {t} = useTranslation();

  return state === 'visible' ? null : (
    <Pill
      tone={state === 'held' ? 'warning' : 'danger'}
      icon={EyeOff}
      label={t(`accountStatus.states.${state}.title`)}
    />
  );
}
