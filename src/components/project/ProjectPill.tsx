import {useTranslation} from 'react-i18next';

import type {ProjectStatus} from '../../api/generated';
import {Pill, type PillTone} from '../ui/Pill';

const TONE_BY_STATUS: Record<ProjectStatus, PillTone> = {
  planned: 'muted',
  in_progress: 'accent',
  finished: 'success',
};

export function ProjectPill({status}: {status: ProjectStatus}) {
  const {t} = useTranslation();
  return <Pill tone={TONE_BY_STATUS[status]} label={t(`projects.statuses.${status}`)} />;
}
