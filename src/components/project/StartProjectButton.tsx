import {useMutation, useQueryClient} from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import {createProject, type ProjectSummaryResponse} from '../../api/generated';
import {MAX_PROJECT_TITLE_GRAPHEMES} from '../../config/projectLimits';
import {useTheme} from '../../context/ThemeContext';
import {useIdempotentBody} from '../../hooks/useIdempotentBody';
import {validateTextLength} from '../../utils/validation';
import {Button} from '../ui/Button';
import {FieldError} from '../ui/FieldError';
import {reloadProjects} from './projectCache';

interface StartProjectButtonProps {
  title: string;
  hobbyId: number;
  onCreated: (project: ProjectSummaryResponse) => void;
}

export function StartProjectButton({title, hobbyId, onCreated}: StartProjectButtonProps) {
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
