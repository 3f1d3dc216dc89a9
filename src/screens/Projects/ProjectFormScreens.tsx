import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {getProject, type ProjectResponse} from '../../api/generated';
import {zProjectStatus} from '../../api/generated/zod.gen';
import {HobbyField} from '../../components/hobby/HobbyField';
import {FormScreen} from '../../components/layout/FormScreen';
import {LoadingScreen} from '../../components/layout/LoadingScreen';
import {SegmentedControl} from '../../components/ui/SegmentedControl';
import {TextField} from '../../components/ui/TextField';
import {MAX_PROJECT_TITLE_GRAPHEMES} from '../../config/projectLimits';
import type {RootScreenProps} from '../../navigation/types';
import {FORM_QUERY_OPTIONS, getHobbyFieldProps, getTextFieldProps} from '../../utils/forms';
import {MaterialsField} from './MaterialsField';
import {useProjectForm} from './useProjectForm';

export function NewProjectScreen() {
  return <ProjectForm />;
}

export function EditProjectScreen({route}: RootScreenProps<'EditProject'>) {
  const {t} = useTranslation();
  const query = useQuery({
    queryKey: ['editedProject', route.params],
    queryFn: async () => (await getProject({path: route.params})).data,
    ...FORM_QUERY_OPTIONS,
  });
  return query.data ? (
    <ProjectForm project={query.data} />
  ) : (
    <LoadingScreen title={t('projects.edit')} query={query} />
  );
}

function ProjectForm({project}: {project?: ProjectResponse}) {
  const {t} = useTranslation();
  const form = useProjectForm(project);
  const {status, materials} = form.values;

  return (
    <FormScreen
      title={t(project ? 'projects.edit' : 'projects.new')}
      submitLabel={t(project ? 'common.save' : 'projects.create')}
      form={form}>
      <TextField
        {...getTextFieldProps(form, 'title')}
        label={t('productEditor.titleLabel')}
        placeholder={t('projects.titlePlaceholder')}
        maxGraphemes={MAX_PROJECT_TITLE_GRAPHEMES}
      />
      <SegmentedControl
        label={t('projects.status')}
        options={zProjectStatus.options.map(value => ({
          value,
          label: t(`projects.statuses.${value}`),
        }))}
        selectedValue={status}
        onSelect={value => form.setFieldValue('status', value)}
      />
      <HobbyField {...getHobbyFieldProps(form)} />
      <MaterialsField
        materials={materials}
        disabled={form.isSubmitting}
        onChange={value => form.setFieldValue('materials', value)}
      />
    </FormScreen>
  );
}
