import {criteriaOf} from '@hayamimi/core';
import {replaceEqualDeep} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {formSchema, type FormValues} from '../../components/criteria/conditionForm';
import type {SearchCriteria} from '../../components/items/useSearch';

const TYPING_PAUSE_MS = 500;

function read(values: unknown): SearchCriteria | null {
  const {data} = formSchema.safeParse(values);
  return data ? criteriaOf(data) : null;
}

/**
 * The form's criteria as of the last pause in typing. A half-typed price leaves them as they were,
 * and a blank keyword gives null.
 */
export function useSettledCriteria(): SearchCriteria | null {
  const values = useWatch<FormValues>();
  const [criteria, setCriteria] = useState(() => read(values));

  useEffect(() => {
    const timer = setTimeout(
      () =>
        setCriteria(last =>
          values.keyword?.trim() ? replaceEqualDeep(last, read(values) ?? last) : null,
        ),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [values]);

  return criteria;
}
