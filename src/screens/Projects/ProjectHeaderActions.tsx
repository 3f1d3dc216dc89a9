import {useMutation, useQueryClient} from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';

import {deleteProject, type ProjectResponse} from '../../api/generated';
import {IconButton} from '../../components/ui/IconButton';
import {MenuButton} from '../../components/ui/MenuButton';
import {useSharePublicPage} from '../../hooks/usePublicPages';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {showDeletionConfirmation} from '../../stores/dialogStore';
import {createReportAction} from '../../stores/reportStore';
import {showToast} from '../../stores/toastStore';

export function ProjectHeaderActions({project, isOwn}: {project: ProjectResponse; isOwn: boolean}) {
  const {t} = useTranslation();
  const navigation = useStackNavigation();
  const queryClient = useQueryClient();
  const sharePublicPage = useSharePublicPage();
  const path = {projectId: project.id};

  const deleteMutation = useMutation({
    mutationFn: () => deleteProject({path}),
    onSuccess: () => {
      navigation.goBack();
      // Any cached post can name the project.
      queryClient.invalidateQueries();
      showToast(t('projects.deleted'));
    },
  });

  function confirmDeletion() {
    showDeletionConfirmation(
      t('projects.deleteTitle'),
      t('projects.deleteMessage'),
      deleteMutation.mutate,
    );
  }

  const ownerActions = [
    {
      icon: Pencil,
      label: t('projects.edit'),
      onPress: () => navigation.navigate('EditProject', path),
    },
    {icon: Trash, label: t('projects.delete'), isDestructive: true, onPress: confirmDeletion},
  ];

  return (
    <>
      {project.moderationState === 'visible' && (
        <IconButton
          icon={Share}
          label={t('post.share')}
          onPress={() => sharePublicPage(`projects/${project.id}`, project.owner.id)}
        />
      )}
      <MenuButton
        label={t('projects.options')}
        actions={isOwn ? ownerActions : [createReportAction('project', project.id)]}
      />
    </>
  );
}
