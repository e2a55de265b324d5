import {
  BLANK_DRAFT,
  conditionDraftSchema,
  describeProblem,
  draftOf,
  parseTypedYen,
  splitTypedList,
  type ConditionDraft,
} from '@hayamimi/core';
import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm, useFormContext} from 'react-hook-form';
import {z} from 'zod';
import {currentLanguage, i18n} from '../../i18n';

export type PriceName = 'priceMin' | 'priceMax' | 'auctionMaxPrice';
export type TypedName = PriceName | 'keyword' | 'excludeWords';

/** A draft while it is being typed. Search uses the same form, for its criteria. */
export type FormValues = Omit<ConditionDraft, TypedName> & Record<TypedName, string>;

/** Fields whose error can be mended by typing in another. */
const DEPENDENTS: Partial<Record<keyof FormValues, TypedName>> = {
  priceMin: 'priceMax',
  keyword: 'excludeWords',
};

export function toFormValues(start: Partial<ConditionDraft> = {}): FormValues {
  const draft = draftOf({...BLANK_DRAFT, ...start});
  return {
    ...draft,
    excludeWords: draft.excludeWords.join(i18n.t('common.listSeparator')),
    priceMin: String(draft.priceMin ?? ''),
    priceMax: String(draft.priceMax ?? ''),
    auctionMaxPrice: String(draft.auctionMaxPrice ?? ''),
  };
}

export const formSchema = z
  .custom<FormValues>()
  .transform((values): z.input<typeof conditionDraftSchema> => ({
    ...values,
    excludeWords: splitTypedList(values.excludeWords),
    priceMin: parseTypedYen(values.priceMin),
    priceMax: parseTypedYen(values.priceMax),
    auctionMaxPrice: parseTypedYen(values.auctionMaxPrice),
  }))
  .pipe(conditionDraftSchema);

export const useConditionForm = (start?: Partial<ConditionDraft>) =>
  useForm({
    resolver: zodResolver(formSchema),
    defaultValues: toFormValues(start),
    // The keyboard would open over the error, which is below its field.
    shouldFocusError: false,
  });

export const wordProblem = (problem?: string): string | undefined =>
  problem && describeProblem(problem, currentLanguage());

/** One field of the form around it, with its error in the user's language. */
export function useFormField<Name extends keyof FormValues>(name: Name) {
  const {trigger, getFieldState} = useFormContext<FormValues>();
  const {field, fieldState} = useController<FormValues, Name>({name});
  const dependent = DEPENDENTS[name];
  return {
    ...field,
    error: wordProblem(fieldState.error?.message),
    onChange(value: FormValues[Name]) {
      field.onChange(value);
      // An error goes as soon as it is mended, but none appears while the user is still typing.
      for (const each of [name, dependent]) {
        if (each && getFieldState(each).invalid) {
          void trigger(each);
        }
      }
    },
  };
}
