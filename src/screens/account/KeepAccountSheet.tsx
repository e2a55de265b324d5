import type {LinkConflict, Provider} from '@hayamimi/core';
import {useMutation} from '@tanstack/react-query';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {FieldError} from '../../components/Field';
import {showNotice} from '../../components/notices';
import {RadioCard, RadioCards} from '../../components/RadioCard';
import {Sheet} from '../../components/Sheet';
import {Tag} from '../../components/Tag';
import {Text} from '../../components/Text';
import {describeError} from '../../i18n/describeError';
import {formatDate} from '../../i18n/time';
import {keepAccount, type Keep} from './linking';
import {PROVIDER_NAMES} from './providers';

const CHOICES: Keep[] = ['other', 'current'];

interface Props {
  conflict: LinkConflict;
  provider: Provider;
  onClose(): void;
  onMerged?(): void;
}

export const KeepAccountSheet = ({conflict, provider, onClose, onMerged}: Props) => {
  const {t} = useTranslation();
  const [keep, setKeep] = useState(conflict.suggested);
  const merge = useMutation({
    mutationFn: () => keepAccount(conflict, keep),
    onSuccess() {
      onClose();
      onMerged?.();
      showNotice(t('account.keep.merged'));
    },
  });
  const names = {provider: PROVIDER_NAMES[provider]};

  const footer = (
    <>
      {merge.error && <FieldError>{describeError(merge.error)}</FieldError>}
      <Button label={t('account.keep.confirm')} busy={merge.isPending} onPress={merge.mutate} />
    </>
  );
  return (
    <Sheet visible title={t('account.keep.title')} footer={footer} onClose={onClose}>
      <Text color="textMuted">{t('account.keep.why', names)}</Text>
      <RadioCards label={t('account.keep.title')}>
        {CHOICES.map(choice => {
          const {proSource, conditionCount, createdAt} = conflict[choice];
          const plan = t(`paywall.plans.${proSource}`);
          return (
            <RadioCard
              key={choice}
              title={t(`account.keep.${choice}`, names)}
              hint={t('account.keep.holds', {count: conditionCount, date: formatDate(createdAt)})}
              tag={
                proSource === 'none' ? (
                  <Tag label={plan} />
                ) : (
                  <Tag tone="good" label={`Pro · ${plan}`} />
                )
              }
              selected={choice === keep}
              onPress={() => setKeep(choice)}
            />
          );
        })}
      </RadioCards>
      {conflict[keep].dropsLinks.map(dropped => (
        <Banner
          key={dropped}
          rounded
          icon="link-variant-off"
          message={t('account.keep.dropsLink', {provider: PROVIDER_NAMES[dropped]})}
        />
      ))}
      <Text variant="detail" color="textMuted">
        {t('account.keep.comesAlong')}
      </Text>
    </Sheet>
  );
};
