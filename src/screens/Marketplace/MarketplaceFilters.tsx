import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {ListProductsData, ProductSort, ProductType} from '../../api/generated';
import {zProductSort, zProductType} from '../../api/generated/zod.gen';
import {Chip} from '../../components/ui/Chip';
import {HorizontalScroll} from '../../components/ui/HorizontalScroll';
import {Icon} from '../../components/ui/Icon';
import {type Option, OptionSheet} from '../../components/ui/OptionSheet';
import {useHobbyCatalogQuery} from '../../hooks/useHobbyCatalogQuery';
import {useSheet} from '../../hooks/useSheet';
import {listAllHobbies} from '../../utils/hobbySearch';

interface Filters {
  /** A number is a hobby's ID. */
  hobby: 'all' | 'own' | number;
  type: 'all' | ProductType;
  sort: ProductSort;
}

export const DEFAULT_FILTERS: Filters = {hobby: 'all', type: 'all', sort: 'newest'};

export function convertToQuery({hobby, type, sort}: Filters): ListProductsData['query'] {
  return {
    hobbyId: typeof hobby === 'number' ? hobby : undefined,
    ownHobbies: hobby === 'own',
    type: type === 'all' ? undefined : type,
    sort,
  };
}

interface MarketplaceFiltersProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
}

export function MarketplaceFilters({filters, onChange}: MarketplaceFiltersProps) {
  const {t} = useTranslation();
  const {data: catalog} = useHobbyCatalogQuery();
  const hobbies = catalog ? listAllHobbies(catalog) : [];

  return (
    <HorizontalScroll>
      <FilterChip<Filters['hobby']>
        title={t('composer.hobby')}
        options={[
          {value: 'all', label: t('marketplace.allHobbies'), emoji: '🌍'},
          {value: 'own', label: t('marketplace.ownHobbies'), emoji: '✨'},
          ...hobbies.map(({id, name, emoji}) => ({value: id, label: name, emoji})),
        ]}
        selectedValue={filters.hobby}
        onSelect={hobby => onChange({...filters, hobby})}
      />
      <FilterChip
        title={t('marketplace.type')}
        options={(['all', ...zProductType.options] as const).map(value => ({
          value,
          label: t(`marketplace.types.${value}`),
        }))}
        selectedValue={filters.type}
        onSelect={type => onChange({...filters, type})}
      />
      <FilterChip
        title={t('marketplace.sort')}
        options={zProductSort.options.map(value => ({
          value,
          label: t(`marketplace.sorts.${value}`),
        }))}
        selectedValue={filters.sort}
        onSelect={sort => onChange({...filters, sort})}
      />
    </HorizontalScroll>
  );
}

interface FilterChipProps<Value> {
  title: string;
  /** The first is the default. */
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

function FilterChip<Value extends string | number>(props: FilterChipProps<Value>) {
  const [openSheet, sheetState] = useSheet();
  const index = props.options.findIndex(({value}) => value === props.selectedValue);
  const label = props.options[index]?.label ?? props.title;

  return (
    <View>
      <Chip
        aria-label={`${props.title}, ${label}`}
        aria-checked={undefined}
        label={label}
        isSelected={index > 0}
        trailing={<Icon icon={ChevronDown} size={14} color={index > 0 ? 'accent' : 'muted'} />}
        onPress={openSheet}
      />
      <OptionSheet {...props} {...sheetState} />
    </View>
  );
}
