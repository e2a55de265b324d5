import {ITEM_CONDITIONS, MARKETPLACE_IDS} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {findMarketplace, marketplaceName, useMarketplaces} from '../../stores/marketplaces';
import {Chip, ChipGroup} from '../Chip';
import {Field} from '../Field';
import {Tag} from '../Tag';
import {CategoryField} from './CategoryField';
import {useFormField} from './conditionForm';

const toggled = <Value,>(chosen: Value[], value: Value, all: readonly Value[]) =>
  all.filter(each => chosen.includes(each) !== (each === value));

const ItemConditionField = () => {
  const {t} = useTranslation();
  const {value, onChange} = useFormField('conditions');
  const label = t('item.itemCondition');
  return (
    <Field label={label} hint={t('criteria.itemConditionHint')}>
      <ChipGroup label={label}>
        {ITEM_CONDITIONS.map(grade => (
          <Chip
            key={grade}
            label={t(`core.itemConditions.${grade}`)}
            selected={value.includes(grade)}
            onPress={() => onChange(toggled(value, grade, ITEM_CONDITIONS))}
          />
        ))}
      </ChipGroup>
    </Field>
  );
};

const MarketplacesField = () => {
  const {t} = useTranslation();
  const {value, onChange, error} = useFormField('marketplaces');
  const known = useMarketplaces();
  const label = t('criteria.marketplaces');
  return (
    <Field label={label} error={error}>
      <ChipGroup label={label}>
        {MARKETPLACE_IDS.map(id => (
          <Chip
            key={id}
            label={marketplaceName(id, known)}
            selected={value.includes(id)}
            onPress={() => onChange(toggled(value, id, MARKETPLACE_IDS))}>
            {findMarketplace(id, known)?.delayed && (
              <Tag tone="warning" label={t('item.delayed')} />
            )}
          </Chip>
        ))}
      </ChipGroup>
    </Field>
  );
};

/** The filters that are chosen, not typed. A search and a condition share them. */
export const ChoiceFields = () => (
  <>
    <ItemConditionField />
    <CategoryField />
    <MarketplacesField />
  </>
);
