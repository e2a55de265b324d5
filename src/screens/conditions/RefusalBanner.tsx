import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../components/Banner';
import {TextButton} from '../../components/TextButton';
import {dropRefusal, reapplyRefusal, useEditQueue} from '../../stores/conditions';
import {space, themedStyles} from '../../theme';

/** An edit that the server did not take. It stays, across restarts, until the user decides. */
export const RefusalBanner = () => {
  const styles = useStyles();
  const {t} = useTranslation();
  const refusal = useEditQueue(state => state.refusals[0]);
  if (!refusal) {
    return null;
  }
  const keyword = (refusal.before ?? refusal.after)?.keyword;
  return (
    <View style={styles.banner}>
      <Banner
        icon="sync-alert"
        tone="error"
        message={t(`conditions.refusals.${refusal.cause}`, {keyword})}
      />
      <View style={styles.actions}>
        <TextButton
          color="text"
          label={t('conditions.dropEdit')}
          onPress={() => dropRefusal(refusal)}
        />
        <TextButton
          color="error"
          label={t('conditions.reapply')}
          onPress={() => reapplyRefusal(refusal)}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  banner: {paddingTop: space.xs, backgroundColor: colors.errorSoft},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xl,
    marginTop: -space.sm,
    paddingHorizontal: space.lg,
  },
}));
