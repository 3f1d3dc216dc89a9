import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getProjectOptions} from '../../api/generated/@tanstack/react-query.gen';
import {describeProgress} from '../../components/project/projectTexts';
import {getAvailableData} from '../../components/states/QueryView';
import {LinkBanner} from '../../components/ui/LinkBanner';
import {useTheme} from '../../context/ThemeContext';
import {useIsNarrowScreen} from '../../hooks/useIsNarrowScreen';
import {useStackNavigation} from '../../hooks/useStackNavigation';

/** Leads from a product to the project that it came from. */
export function ProjectLinkBanner({projectId}: {projectId: string}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const isNarrow = useIsNarrowScreen();
  const navigation = useStackNavigation();
  const project = getAvailableData(useQuery(getProjectOptions({path: {projectId}})));

  return project?.postCount ? (
    <LinkBanner
      thumbnailUrls={
        isNarrow ? project.thumbnailUrls.slice(0, 1) : [...project.thumbnailUrls].reverse()
      }
      title={t('projects.seeHowItWasMade')}
      detail={describeProgress(project)}
      onPress={() => navigation.push('Project', {projectId})}
      style={tw`rounded-xl`}
    />
  ) : null;
}
