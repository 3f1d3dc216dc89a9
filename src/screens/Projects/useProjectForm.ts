import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useFormik} from 'formik';
import {t} from 'i18next';

import {
  createProject,
  type ProjectResponse,
  type ProjectStatus,
  updateProject,
} from '../../api/generated';
import {getProjectQueryKey} from '../../api/generated/@tanstack/react-query.gen';
import {reloadProjects} from '../../components/project/projectCache';
import {MAX_PROJECT_TITLE_GRAPHEMES} from '../../config/projectLimits';
import {useDefaultHobbyId} from '../../hooks/useAccount';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {requireValue, submitWith} from '../../utils/forms';
import {omitValidFields, validateHobby, validateRequiredText} from '../../utils/validation';
import type {FormMaterial} from './MaterialsField';

interface ProjectValues {
  title: string;
  status: ProjectStatus;
  hobbyId: number | null;
  materials: FormMaterial[];
}

function validateProject({title, hobbyId}: ProjectValues) {
  return omitValidFields({
    title: validateRequiredText(title, MAX_PROJECT_TITLE_GRAPHEMES, t('projects.titleRequired')),
    hobbyId: validateHobby(hobbyId),
  });
}

/** Edits `project`, or creates a project if it is undefined. */
export function useProjectForm(project: ProjectResponse | undefined) {
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const defaultHobbyId = useDefaultHobbyId();
  const addIdempotencyKey = useIdempotentBody();

  const saveMutation = useMutation({
    mutationFn: (values: ProjectValues) => {
      const body = {
        ...values,
        hobbyId: requireValue(values.hobbyId),
        materials: values.materials.map(({name, productId}) => ({name, productId})),
      };
      return project
        ? updateProject({path: {projectId: project.id}, body})
        : createProject({body: addIdempotencyKey(body)});
    },
    onSuccess: ({data: savedProject}) => {
      // Any cached post can show the previous title.
      queryClient.invalidateQueries({refetchType: 'none'});
      queryClient.setQueryData(
        getProjectQueryKey({path: {projectId: savedProject.id}}),
        savedProject,
      );
      reloadProjects(queryClient);
    },
  });

  const form = useFormik<ProjectValues>({
    initialValues: {
      title: project?.title ?? '',
      status: project?.status ?? 'in_progress',
      hobbyId: project?.hobby.id ?? defaultHobbyId,
      materials:
        project?.materials.map(({product, ...material}) => ({
          ...material,
          thumbnailUrl: product?.thumbnailUrl,
        })) ?? [],
    },
    validate: validateProject,
    onSubmit: submitWith(saveMutation),
  });

  const createdId = project ? undefined : saveMutation.data?.data.id;
  useEditorExit({
    hasChanges: form.dirty,
    isSaved: saveMutation.isSuccess,
    openResult: createdId ? () => navigation.replace('Project', {projectId: createdId}) : undefined,
  });
  return form;
}
