import {useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ProductResponse} from '../../api/generated';
import {getProductContentsOptions} from '../../api/generated/@tanstack/react-query.gen';
import {formatContentCount} from '../../components/product/productLabels';
import {Button} from '../../components/ui/Button';
import {ListGroup} from '../../components/ui/ListRow';
import {SectionHeader} from '../../components/ui/SectionHeader';
import {useTheme} from '../../context/ThemeContext';
import {useStackNavigation} from '../../hooks/useStackNavigation';
import {ContentRow} from '../Library/ContentRow';
import {FileRow} from '../Library/FileRow';

const MAX_ROW_COUNT = 4;

/** The first files or lessons of a product. */
export function ProductContents({product}: {product: ProductResponse}) {
  const {t} = useTranslation();
  const {tw} = useTheme();
  const navigation = useStackNavigation();
  const productId = product.id;
  const {data: details} = useQuery(getProductContentsOptions({path: {productId}}));
  const openContents = (lessonId?: string) => navigation.push('Contents', {productId, lessonId});

  return (
    <>
      <SectionHeader
        title={formatContentCount(product)}
        action={
          <Button
            isCompact
            variant="plain"
            label={t('common.seeAll')}
            onPress={() => openContents()}
          />
        }
      />
      {details && details.contents.length > 0 && (
        <View style={tw`px-4 pb-2`}>
          <ListGroup>
            {details.contents
              .slice(0, MAX_ROW_COUNT)
              .map((content, index) =>
                product.type === 'course' ? (
                  <ContentRow
                    key={content.id}
                    content={content}
                    lessonNumber={index + 1}
                    hasAccess={details.hasAccess}
                    onPress={() => openContents(content.id)}
                  />
                ) : (
                  <FileRow
                    key={content.id}
                    content={content}
                    hasAccess={details.hasAccess}
                    onPressLocked={() => openContents()}
                  />
                ),
              )}
          </ListGroup>
        </View>
      )}
    </>
  );
}
