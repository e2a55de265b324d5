import {SECOND} from '@hayamimi/core';
import {mdiClose} from '@mdi/js';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dismiss, useNotices, type Notice} from '../stores/notices';
import {Button, IconButton} from './Button';
import styles from './Notices.module.css';
import {ToneIcon} from './Tone';

const SHOWN_MS = 10 * SECOND;

const Toast = ({notice}: {notice: Notice}) => {
  const {t} = useTranslation();
  const [isHeld, setHeld] = useState(false);
  const {topic, tone, text, action} = notice;

  useEffect(() => {
    if (notice.tone === 'error' || isHeld) {
      return undefined;
    }
    const timer = setTimeout(() => dismiss(notice.topic), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, isHeld]);

  const act = () => {
    dismiss(topic);
    action?.run();
  };

  return (
    <div
      className={styles.toast}
      role={tone === 'good' ? 'status' : 'alert'}
      onPointerEnter={() => setHeld(true)}
      onPointerLeave={() => setHeld(false)}>
      <ToneIcon tone={tone} />
      <p>{text}</p>
      {action && (
        <Button look="plain" onClick={act}>
          {action.label}
        </Button>
      )}
      <IconButton icon={mdiClose} label={t('dismiss')} onClick={() => dismiss(topic)} />
    </div>
  );
};

export const Notices = () => {
  const {notices} = useNotices();
  return (
    <div className={styles.stack} aria-live="polite">
      {notices.map(notice => (
        <Toast key={notice.topic} notice={notice} />
      ))}
    </div>
  );
};
