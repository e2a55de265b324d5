import {CATEGORIES, type Category} from '@hayamimi/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipGroup} from '../Chip';
import {Field} from '../Field';
import {Icon} from '../Icon';
import {useInputStyles} from '../inputStyles';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {useFormField} from './conditionForm';

export const CategoryField = () => {
  const styles = useInputStyles();
  const {t} = useTranslation();
  const {value, onChange} = useFormField('category');
  const [choosing, setChoosing] = useState(false);
  const label = t('item.category');
  const nameOf = (category: Category | null) =>
    category ? t(`core.categories.${category}`) : t('criteria.anyCategory');

  return (
    <>
      <Field label={label}>
        <Touchable
          aria-label={`${label}: ${nameOf(value)}`}
          onPress={() => setChoosing(true)}
          style={styles.box}>
          <Text color={value ? 'text' : 'textMuted'} style={styles.value}>
            {nameOf(value)}
          </Text>
          <Icon name="chevron-down" />
        </Touchable>
      </Field>
      <Sheet visible={choosing} title={label} onClose={() => setChoosing(false)}>
        <ChipGroup label={label}>
          {[null, ...CATEGORIES].map(category => (
            <Chip
              key={category ?? 'any'}
              role="radio"
              label={nameOf(category)}
              selected={category === value}
              onPress={() => {
                onChange(category);
                setChoosing(false);
              }}
            />
          ))}
        </ChipGroup>
      </Sheet>
    </>
  );
};
