import type {Provider} from '@hayamimi/core';
import {useTranslation} from 'react-i18next';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {radius, space, themedStyles} from '../../theme';
import {PROVIDER_NAMES} from './providers';

interface Props {
  provider: Provider;
  disabled: boolean;
  onPress(): void;
}

/** Black or white for Apple and outlined for Google: neither allows a button in our own colour. */
export const ProviderButton = ({provider, disabled, onPress}: Props) => {
  const styles = useStyles();
  const {t} = useTranslation();
  const ink = provider === 'apple' ? 'onInverse' : 'text';
  return (
    <Touchable disabled={disabled} onPress={onPress} style={[styles.button, styles[provider]]}>
      <Icon name={provider} size={22} color={ink} />
      <Text bold color={ink}>
        {t('account.signIn.with', {provider: PROVIDER_NAMES[provider]})}
      </Text>
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  apple: {borderColor: colors.inverse, backgroundColor: colors.inverse},
  google: {borderColor: colors.outline},
}));
