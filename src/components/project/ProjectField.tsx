import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {createProject, type ProjectSummaryResponse} from '../../api/generated';
import {
  getProjectOptions,
  listUserProjectsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import {MAX_PROJECT_TITLE_GRAPHEMES} from '../../config/projectLimits';
import {useTheme} from '../../context/ThemeContext';
import {useAccount} from '../../hooks/useAccount';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {useLoadNextPage} from '../../hooks/useLoadNextPage';
import {usePaginatedQuery} from '../../hooks/usePaginatedQuery';
import {useSheet} from '../../hooks/useSheet';
import {normalizeSearchText} from '../../utils/searchText';
import {validateTextLength} from '../../utils/validation';
import {QueryView} from '../states/QueryView';
import {RowListSkeleton} from '../states/RowListSkeleton';
import {Button} from '../ui/Button';
import {FieldError} from '../ui/FieldError';
import {LinkRow, RemoveLinkRow} from '../ui/LinkRow';
import {SearchSheet, SheetMessage} from '../ui/SearchSheet';
import {ThumbnailRow} from '../ui/ThumbnailRow';
import {reloadProjects} from './projectCache';
import {ProjectPill} from './ProjectPill';
import {describeProgress} from './projectTexts';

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
  const [openSheet, sheetState] = useSheet();
  const query = useQuery({
    ...getProjectOptions({path: {projectId: projectId ?? ''}}),
    enabled: projectId !== null,
  });

  function selectProject(project: ProjectSummaryResponse | null) {
    onChange(project);
    sheetState.onClose();
  }

  return (
    <>
      <LinkRow
        icon={Layers}
        label={t('projects.title')}
        placeholder={t('projects.none')}
        linkedId={projectId}
        query={query}
        disabled={disabled}
        onPress={openSheet}
      />
      <SearchSheet
        {...sheetState}
        title={t('projects.choose')}
        searchLabel={t('projects.searchLabel')}>
        {searchText => (
          <>
            {projectId !== null && searchText === '' && (
              <RemoveLinkRow onPress={() => selectProject(null)} />
            )}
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
      </SearchSheet>
    </>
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

interface StartProjectButtonProps {
  title: string;
  hobbyId: number;
  onCreated: (project: ProjectSummaryResponse) => void;
}

function StartProjectButton({title, hobbyId, onCreated}: StartProjectButtonProps) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const queryClient = useQueryClient();
  const addIdempotencyKey = useIdempotentBody();
  const titleError = validateTextLength(title, MAX_PROJECT_TITLE_GRAPHEMES);
  const {mutate, isPending, error} = useMutation({
    meta: {hasInlineError: true},
    mutationFn: () =>
      createProject({
        body: addIdempotencyKey({title, hobbyId, status: 'in_progress', materials: []}),
      }),
    onSuccess: ({data: project}) => {
      reloadProjects(queryClient);
      onCreated(project);
    },
  });

  return (
    <View style={tw`gap-2 px-4 pt-2`}>
      <Button
        variant="tinted"
        icon={Plus}
        label={t('projects.startNamed', {title})}
        isBusy={isPending}
        disabled={titleError !== undefined}
        onPress={mutate}
      />
      <FieldError message={titleError ?? (error && getErrorMessage(error))} />
    </View>
  );
}
