import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card, Divider} from '../../components/Card';
import {useFormField, type FormValues} from '../../components/criteria/conditionForm';
import {PriceField} from '../../components/criteria/TypedFields';
import {SwitchRow} from '../../components/Row';
import {useTier} from '../../stores/account';
import {space} from '../../theme';

export const AlertFields = () => {
  const {t} = useTranslation();
  const tier = useTier();
  const active = useFormField('active');
  const endAlert = useFormField('auctionEndAlert');
  const {errors} = useFormState<FormValues>({name: 'auctionMaxPrice'});
  return (
    <Card flush>
      <SwitchRow
        icon="gavel"
        label={t('editor.endAlert')}
        hint={t('editor.endAlertHint')}
        value={endAlert.value}
        onChange={endAlert.onChange}
      />
      {(endAlert.value || errors.auctionMaxPrice) && (
        <View style={styles.ceiling}>
          <PriceField
            name="auctionMaxPrice"
            label={t('editor.auctionMax')}
            hint={t('editor.auctionMaxHint')}
          />
        </View>
      )}
      <Divider />
      <SwitchRow
        icon="bell-outline"
        label={t('editor.active')}
        hint={t(`editor.activeHint.${tier}`)}
        value={active.value}
        onChange={active.onChange}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  ceiling: {paddingHorizontal: space.lg, paddingBottom: space.lg},
});
