import Plus from 'lucide-react-native/icons/plus';
import Shapes from 'lucide-react-native/icons/shapes';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {MaterialRequest} from '../../api/generated';
import {ProductChoices} from '../../components/product/ProductChoices';
import {IconButton} from '../../components/ui/IconButton';
import {ListGroup, ListRow} from '../../components/ui/ListRow';
import {SearchSheet} from '../../components/ui/SearchSheet';
import {Section} from '../../components/ui/Section';
import {Text} from '../../components/ui/Text';
import {ThumbnailRow} from '../../components/ui/ThumbnailRow';
import {MAX_MATERIAL_COUNT} from '../../config/projectLimits';
import {useSheet} from '../../hooks/useSheet';

export interface FormMaterial extends MaterialRequest {
  thumbnailUrl?: string | null;
}

interface MaterialsFieldProps {
  materials: FormMaterial[];
  disabled: boolean;
  onChange: (materials: FormMaterial[]) => void;
}

/** Each material is free text or a product. */
export function MaterialsField({materials, disabled, onChange}: MaterialsFieldProps) {
  const {t} = useTranslation();
  const [openSheet, sheetState] = useSheet();
  const isFull = materials.length >= MAX_MATERIAL_COUNT;

  function addMaterial(material: FormMaterial) {
    // The sheet still receives presses while it slides out.
    if (sheetState.isVisible) {
      onChange([...materials, material]);
      sheetState.onClose();
    }
  }

  return (
    <Section title={t('projects.madeWith')}>
      <ListGroup>
        {materials.map((material, index) => (
          <ThumbnailRow
            key={index}
            thumbnailUrl={material.thumbnailUrl}
            icon={Shapes}
            title={material.name}
            trailing={
              <IconButton
                icon={X}
                variant="muted"
                label={t('projects.removeMaterial', {name: material.name})}
                disabled={disabled}
                onPress={() => onChange(materials.filter(other => other !== material))}
              />
            }
          />
        ))}
        <ListRow
          icon={Plus}
          label={t('projects.addMaterial')}
          hasChevron={false}
          disabled={disabled || isFull}
          onPress={openSheet}
        />
      </ListGroup>
      <View>
        <Text variant="secondary" color="muted">
          {t('projects.materialsHint', {limit: MAX_MATERIAL_COUNT})}
        </Text>
        <SearchSheet
          {...sheetState}
          title={t('projects.addMaterial')}
          searchLabel={t('projects.materialSearchLabel')}>
          {name => (
            <>
              {name !== '' && (
                <ThumbnailRow
                  thumbnailUrl={null}
                  icon={Plus}
                  title={t('projects.addNamed', {name})}
                  onPress={() => addMaterial({name})}
                />
              )}
              <ProductChoices
                searchText={name}
                onSelect={({id, title, cover}) =>
                  addMaterial({name: title, productId: id, thumbnailUrl: cover?.smallUrl})
                }
              />
            </>
          )}
        </SearchSheet>
      </View>
    </Section>
  );
}
