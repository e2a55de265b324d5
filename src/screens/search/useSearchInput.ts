import {BLANK_DRAFT, criteriaOf, keywordSchema} from '@hayamimi/core';
import {useState} from 'react';
import {wordProblem} from '../../components/criteria/conditionForm';
import {restartSearch, type SearchCriteria} from '../../components/items/useSearch';
import {rememberSearch} from '../../stores/recentSearches';

export const NO_FILTERS = criteriaOf(BLANK_DRAFT);

/** What is typed and chosen, and the search that was last asked for. */
export function useSearchInput() {
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [criteria, setCriteria] = useState<SearchCriteria | null>(null);

  const submit = (text: string, chosen = filters) => {
    const {data: keyword, error} = keywordSchema.safeParse(text);
    setTyped(text);
    setProblem(error?.issues[0]?.message);
    if (keyword) {
      const next = {...chosen, keyword};
      rememberSearch(keyword);
      setCriteria(next);
      void restartSearch(next);
    }
  };

  return {
    typed,
    problem: wordProblem(problem),
    filters,
    criteria,
    submit,
    type(text: string) {
      setTyped(text);
      setProblem(undefined);
      if (text === '') {
        setCriteria(null);
      }
    },
    applyFilters(chosen: SearchCriteria) {
      setFilters(chosen);
      if (typed !== '') {
        submit(typed, chosen);
      }
    },
  };
}
