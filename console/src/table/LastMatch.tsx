import {isSameYear, isToday} from 'date-fns';
import {useTranslation} from 'react-i18next';
import styles from './Cell.module.css';

/** A time for today and a date before that, as in a mail inbox. */
export const LastMatch = ({at}: {at: string | null}) => {
  const {t} = useTranslation();
  if (at === null) {
    return <span className={styles.blank}>{t('table.noMatchYet')}</span>;
  }
  const date = new Date(at);
  const dayFormat = isSameYear(date, Date.now()) ? 'day' : 'dayAndYear';
  return (
    <time className={styles.value} dateTime={at} title={t('dates.full', {date})}>
      {t(`dates.${isToday(date) ? 'time' : dayFormat}`, {date})}
    </time>
  );
};
