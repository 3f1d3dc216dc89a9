import {useQuery} from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';

import type {ProjectSummaryResponse} from '../../api/generated';
import {
  getProjectOptions,
  listUserProjectsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {useAccount} from '../../hooks/useAccount';
import {useLoadNextPage} from '../../hooks/useLoadNextPage';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {normalizeSearchText} from '../../utils/searchText';
import {QueryView} from '../states/QueryView';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {LinkField} from '../ui/LinkField';
import {SheetMessage} from '../ui/SearchSheet';
import {ThumbnailRow} from '../ui/ThumbnailRow';
import {ProjectPill} from './ProjectPill';
import {describeProgress} from './projectTexts';
import {StartProjectButton} from './StartProjectButton';

interface ProjectFieldProps {
  projectId: string | null;
  /** The hobby of a project that is created from the sheet. */
  hobbyId: number | null;
  disabled: boolean;
  onChange: (project: ProjectSummaryResponse | null) => void;
}

/** A row that links one of the member's projects, or a new one. */
export function ProjectField({projectId, hobbyId, disabled, onChange}: ProjectFieldProps) {
  const {t} = useTranslation();
  const query = useQuery({
    ...getProjectOptions({path: {projectId: projectId ?? ''}}),
    enabled: projectId !== null,
  });

  return (
    <LinkField
      icon={Layers}
      label={t('projects.title')}
      placeholder={t('projects.none')}
      sheetTitle={t('projects.choose')}
      searchLabel={t('projects.searchLabel')}
      linkedId={projectId}
      query={query}
      disabled={disabled}
      onChange={onChange}
      renderChoices={(searchText, selectProject) => (
        <>
          <OwnProjects searchText={searchText} onSelect={selectProject} />
          {searchText === '' || hobbyId === null ? (
            <SheetMessage
              message={t(hobbyId === null ? 'projects.startNeedsHobby' : 'projects.startHint')}
            />
          ) : (
            <StartProjectButton title={searchText} hobbyId={hobbyId} onCreated={selectProject} />
          )}
        </>
      )}
    />
  );
}

function OwnProjects({
  searchText,
  onSelect,
}: {
  searchText: string;
  onSelect: (project: ProjectSummaryResponse) => void;
}) {
  const {query, items} = usePaginatedQuery(
    listUserProjectsInfiniteOptions({path: {userId: useAccount().id}}),
  );
  // The search runs on the device, so it needs every page.
  const loadNextPage = useEffectEvent(useLoadNextPage(query));
  useEffect(() => {
    loadNextPage();
  }, [items]);

  const matches = items.filter(({title}) =>
    normalizeSearchText(title).includes(normalizeSearchText(searchText)),
  );
  return (
    <QueryView query={query} skeleton={<RowListSkeleton rowCount={2} />}>
      {() =>
        matches.map(project => (
          <ThumbnailRow
            key={project.id}
            thumbnailUrl={project.thumbnailUrls[0]}
            icon={Layers}
            title={project.title}
            detail={describeProgress(project)}
            trailing={<ProjectPill status={project.status} />}
            onPress={() => onSelect(project)}
          />
        ))
      }
    </QueryView>
  );
}
