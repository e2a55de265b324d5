import {mdiCloudOffOutline} from '@mdi/js';
import {useTransition} from 'react';
import {useTranslation} from 'react-i18next';
import {describeError} from '../i18n/describeError';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

interface Props {
  error: unknown;
  onRetry(): void | Promise<void>;
}

export const Trouble = ({error, onRetry}: Props) => {
  const {t} = useTranslation();
  const [isRetrying, retry] = useTransition();
  return (
    <EmptyState icon={mdiCloudOffOutline} title={t('errors.loadTitle')} hint={describeError(error)}>
      <Button look="primary" isBusy={isRetrying} onClick={() => retry(onRetry)}>
        {t('tryAgain')}
      </Button>
    </EmptyState>
  );
};
