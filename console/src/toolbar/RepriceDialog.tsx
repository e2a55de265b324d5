import {useId, useState, type SubmitEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import {Dialog} from '../components/Dialog';
import fields from '../components/fields.module.css';
import {Segments} from '../components/Segments';
import {Banner} from '../components/Tone';
import {ValueChange} from '../components/ValueChange';
import {revision, type Row} from '../conditions/changes';
import {makeEdit} from '../conditions/history';
import {useDescribeField} from '../conditions/useDescribeField';
import {PRICE_FIELDS} from '../table/columns';
import {isRelative, METHODS, planRepricing, type Repricing} from './reprice';
import styles from './RepriceDialog.module.css';

const EXAMPLES = 4;
const INITIAL: Repricing = {field: 'priceMax', method: 'set', unit: 'percent', amount: ''};

export const RepriceDialog = ({rows, onClose}: {rows: Row[]; onClose(): void}) => {
  const {t} = useTranslation();
  const describe = useDescribeField();
  const formId = useId();
  const [repricing, setRepricing] = useState(INITIAL);
  const change = (part: Partial<Repricing>) => setRepricing({...repricing, ...part});

  const plan = planRepricing(rows, repricing);
  const changes =
    plan?.repriced.map(({row, price}) => revision(row, {[repricing.field]: price})) ?? [];
  const isUnreadable = !plan && repricing.amount.trim() !== '';
  const unit = isRelative(repricing) ? repricing.unit : 'yen';

  const apply = (event: SubmitEvent) => {
    event.preventDefault();
    makeEdit(changes, 'repriced');
    onClose();
  };

  return (
    <Dialog
      title={t('reprice.title', {count: rows.length})}
      onClose={onClose}
      actions={
        <>
          <Button onClick={onClose}>{t('cancel')}</Button>
          <Button look="primary" type="submit" form={formId} disabled={changes.length === 0}>
            {t('reprice.apply', {count: changes.length})}
          </Button>
        </>
      }>
      <Segments
        label={t('reprice.field')}
        options={PRICE_FIELDS.map(value => ({value, label: t(`columns.${value}`)}))}
        value={repricing.field}
        onChange={field => change({field})}
      />
      <Segments
        label={t('reprice.method')}
        options={METHODS.map(value => ({value, label: t(`reprice.methods.${value}`)}))}
        value={repricing.method}
        onChange={method => change({method})}
      />
      <form id={formId} className={styles.amount} onSubmit={apply}>
        <label className={fields.labelled}>
          {t(`reprice.amount.${unit}`)}
          <input
            className={fields.input}
            inputMode="decimal"
            data-autofocus
            disabled={repricing.method === 'clear'}
            aria-invalid={isUnreadable}
            value={repricing.method === 'clear' ? '' : repricing.amount}
            onChange={event => change({amount: event.target.value})}
          />
        </label>
        {isRelative(repricing) && (
          <Segments
            label={t('reprice.unit')}
            options={[
              {value: 'percent', label: '%'},
              {value: 'yen', label: '¥'},
            ]}
            value={unit}
            onChange={value => change({unit: value})}
          />
        )}
      </form>
      {isUnreadable && <Banner tone="error">{t(`reprice.unreadable.${unit}`)}</Banner>}
      <ul className={styles.examples}>
        {changes.slice(0, EXAMPLES).map(({id, before, after}) => (
          <li key={id}>
            <span className={styles.keyword}>{after.keyword}</span>
            <ValueChange
              from={describe(before, repricing.field)}
              to={describe(after, repricing.field)}
            />
          </li>
        ))}
        {changes.length > EXAMPLES && (
          <li className={fields.hint}>{t('reprice.more', {total: changes.length - EXAMPLES})}</li>
        )}
        {changes.length === 0 && (
          <li className={styles.none}>{t(plan ? 'reprice.noChange' : 'reprice.enterAmount')}</li>
        )}
      </ul>
      {plan && plan.blank > 0 && (
        <Banner tone="neutral">{t('reprice.blank', {count: plan.blank})}</Banner>
      )}
      {plan && plan.invalid > 0 && (
        <Banner tone="warning">{t('reprice.invalid', {count: plan.invalid})}</Banner>
      )}
    </Dialog>
  );
};
