import type {Provider} from '@hayamimi/core';
import {mdiApple, mdiGoogle} from '@mdi/js';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';

const ICONS = {apple: mdiApple, google: mdiGoogle};

export const ProviderButton = ({provider, onClick}: {provider: Provider; onClick(): void}) => {
  const {t} = useTranslation();
  return (
    <Button icon={ICONS[provider]} onClick={onClick}>
      {t('signIn.with', {provider: t(`providers.${provider}`)})}
    </Button>
  );
};
