export * from './actions';
export {useEditQueue} from './editQueue';
export {closeLimitPrompt, useLimitPrompt} from './limitPrompt';
export {useServerCopy} from './serverCopy';
export {refreshConditions, sendEdits} from './sync';
export {
  findCondition,
  useActiveCount,
  useCondition,
  useConditions,
  type ConditionView,
} from './view';
