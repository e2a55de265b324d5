import {criteriaOf} from '@hayamimi/core';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components/Button';
import {toFormValues, useConditionForm} from '../../components/criteria/conditionForm';
import {ChoiceFields} from '../../components/criteria/ChoiceFields';
import {PriceRangeFields} from '../../components/criteria/TypedFields';
import type {SearchCriteria} from '../../components/items/useSearch';
import {Sheet} from '../../components/Sheet';
import {space} from '../../theme';

/** Filters can be chosen before a keyword is typed, but the form's rules ask for one. */
const ANY_KEYWORD = {keyword: 'any'};

interface Props {
  filters: SearchCriteria;
  onApply(filters: SearchCriteria): void;
  onClose(): void;
}

export const FilterSheet = ({filters, onApply, onClose}: Props) => {
  const {t} = useTranslation();
  const form = useConditionForm({...filters, ...ANY_KEYWORD});
  const {isDirty} = form.formState;

  const apply = (draft: SearchCriteria) => {
    onApply(criteriaOf(draft));
    onClose();
  };

  return (
    <FormProvider {...form}>
      <Sheet
        visible
        title={t('search.filters')}
        // Closing keeps valid choices, so that a stray tap outside loses nothing.
        onClose={isDirty ? form.handleSubmit(apply, onClose) : onClose}
        footer={
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={t('search.reset')}
              onPress={() => form.reset(toFormValues(ANY_KEYWORD), {keepDefaultValues: true})}
            />
            <Button
              label={t('search.apply')}
              onPress={form.handleSubmit(apply)}
              style={styles.apply}
            />
          </View>
        }>
        <PriceRangeFields />
        <ChoiceFields />
      </Sheet>
    </FormProvider>
  );
};

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: space.sm},
  apply: {flex: 1},
});
