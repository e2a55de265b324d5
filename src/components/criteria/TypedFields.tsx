import type {ComponentProps} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../theme';
import {FieldError} from '../Field';
import {TextField} from '../TextField';
import {
  useFormField,
  wordProblem,
  type FormValues,
  type PriceName,
  type TypedName,
} from './conditionForm';

type Props<Name> = ComponentProps<typeof TextField> & {name: Name};

export const TypedField = ({name, ...props}: Props<TypedName>) => {
  const {value, onChange, onBlur, ref, error} = useFormField(name);
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error}
      invalid={!!error}
      autoCapitalize="none"
      // Keywords are brand and model names: "Contax" corrected to "Contact" would never match.
      autoCorrect={false}
      enterKeyHint="done"
      {...props}
    />
  );
};

export const PriceField = (props: Props<PriceName>) => (
  <TypedField prefix="¥" inputMode="numeric" {...props} />
);

const BOUNDS = ['priceMin', 'priceMax'] as const;

/** The two fields are narrow, so their errors go below both. */
export const PriceRangeFields = () => {
  const {t} = useTranslation();
  const {errors} = useFormState<FormValues>({name: BOUNDS});
  const problems = new Set(BOUNDS.map(name => wordProblem(errors[name]?.message)));
  return (
    <View style={styles.range}>
      <View style={styles.bounds}>
        {BOUNDS.map(name => (
          <View key={name} style={styles.bound}>
            <PriceField
              name={name}
              label={t(`criteria.${name}`)}
              placeholder={t('criteria.any')}
              error={undefined}
            />
          </View>
        ))}
      </View>
      {[...problems].map(problem => problem && <FieldError key={problem}>{problem}</FieldError>)}
    </View>
  );
};

const styles = StyleSheet.create({
  range: {gap: space.xs + 2},
  bounds: {flexDirection: 'row', alignItems: 'flex-end', gap: space.md},
  bound: {flex: 1},
});
