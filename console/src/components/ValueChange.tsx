import {useTranslation} from 'react-i18next';
import fields from './fields.module.css';

export const ValueChange = ({from, to}: {from: string; to: string}) => {
  const {t} = useTranslation();
  return (
    <span>
      <span className={fields.hint}>{from || t('notSet')} → </span>
      <strong className={fields.changed}>{to || t('notSet')}</strong>
    </span>
  );
};
