import {useQuery} from '@tanstack/react-query';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import {useTranslation} from 'react-i18next';

import type {ProductCardResponse} from '../../api/generated';
import {getProductOptions} from '../../api/generated/@tanstack/react-query.gen';
import {HobbyField} from '../../components/hobby/HobbyField';
import {ProductChoices} from '../../components/product/ProductChoices';
import {ProjectField} from '../../components/project/ProjectField';
import {LinkField} from '../../components/ui/LinkField';
import type {DraftContent} from '../../stores/draftStore';

export type PostLinks = Pick<DraftContent, 'hobbyId' | 'projectId' | 'productId'>;

interface PostLinkFieldsProps {
  values: PostLinks;
  hobbyError?: string;
  disabled: boolean;
  onChange: (changes: Partial<PostLinks>) => void;
}

/** A post's hobby, project and product. */
export function PostLinkFields({values, hobbyError, disabled, onChange}: PostLinkFieldsProps) {
  return (
    <HobbyField
      hobbyId={values.hobbyId}
      error={hobbyError}
      disabled={disabled}
      onChange={hobbyId => onChange({hobbyId})}>
      <ProjectField
        projectId={values.projectId}
        hobbyId={values.hobbyId}
        disabled={disabled}
        onChange={project =>
          onChange({
            projectId: project?.id ?? null,
            hobbyId: values.hobbyId ?? project?.hobby.id ?? null,
          })
        }
      />
      <ProductField
        productId={values.productId}
        disabled={disabled}
        onChange={product => onChange({productId: product?.id ?? null})}
      />
    </HobbyField>
  );
}

interface ProductFieldProps {
  productId: string | null;
  disabled: boolean;
  onChange: (product: ProductCardResponse | null) => void;
}

function ProductField({productId, disabled, onChange}: ProductFieldProps) {
  const {t} = useTranslation();
  const query = useQuery({
    ...getProductOptions({path: {productId: productId ?? ''}}),
    enabled: productId !== null,
  });

  return (
    <LinkField
      icon={ShoppingBag}
      label={t('projects.madeWith')}
      placeholder={t('projects.addListing')}
      sheetTitle={t('projects.addListing')}
      searchLabel={t('projects.listingSearchLabel')}
      linkedId={productId}
      query={query}
      disabled={disabled}
      onChange={onChange}
      renderChoices={(searchText, selectProduct) => (
        <ProductChoices searchText={searchText} onSelect={selectProduct} />
      )}
    />
  );
}
