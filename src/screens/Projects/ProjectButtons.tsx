import Check from 'lucide-react-native/icons/check';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {followProject, type ProjectResponse, unfollowProject} from '../../api/generated';
import {Button} from '../../components/ui/Button';
import {useTheme} from '../../context/ThemeContext';
import {useOptimisticUpdate} from '../../hooks/useOptimisticUpdate';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {getFollowChange} from '../../utils/follows';
import {formatPrice} from '../../utils/money';

export function ProjectButtons({project, isOwn}: {project: ProjectResponse; isOwn: boolean}) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row flex-wrap gap-2`}>
      {isOwn ? <OwnerButtons project={project} /> : <VisitorButtons project={project} />}
    </View>
  );
}

function OwnerButtons({project: {id: projectId, hobby, product}}: {project: ProjectResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  return (
    <>
      <Button
        variant="secondary"
        label={t(product ? 'seller.viewProduct' : 'projects.sell')}
        onPress={() =>
          product
            ? navigation.push('Product', {productId: product.id})
            : navigation.navigate('SellProject', {projectId})
        }
        style={tw`grow`}
      />
      <Button
        label={t('projects.addProgress')}
        onPress={() => navigation.navigate('Composer', {hobbyId: hobby.id, projectId})}
        style={tw`grow`}
      />
    </>
  );
}

function VisitorButtons({
  project: {id, isFollowed, followerCount, product},
}: {
  project: ProjectResponse;
}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const applyUpdate = useOptimisticUpdate<ProjectResponse>(`follow:${id}`);
  const isForSale = product !== null && product.stock !== 0;

  function toggleFollow() {
    applyUpdate({
      id,
      ...getFollowChange({isFollowed, followerCount}),
      sendRequest: () => (isFollowed ? unfollowProject : followProject)({path: {projectId: id}}),
    });
  }

  return (
    <>
      <Button
        variant={isFollowed || isForSale ? 'secondary' : 'primary'}
        icon={isFollowed ? Check : undefined}
        label={t(isFollowed ? 'profile.following' : 'projects.follow')}
        onPress={toggleFollow}
        style={tw`grow`}
      />
      {isForSale && (
        <Button
          label={t('projects.buy', {price: formatPrice(product.priceMinor, product.currency)})}
          onPress={() => navigation.push('Product', {productId: product.id})}
          style={tw`grow`}
        />
      )}
    </>
  );
}
