import {mdiTranslate} from '@mdi/js';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import markUrl from '../../../assets/mark.svg';
import {chooseLanguage, currentLanguage, LANGUAGES} from '../i18n';
import {IconButton} from './Button';
import {Menu, MenuChoices} from './Menu';
import styles from './Page.module.css';

interface Props {
  status?: ReactNode;
  account?: ReactNode;
  children?: ReactNode;
}

/** The frame of every page: the header above, and the independence notice below. */
export const Page = ({status, account, children}: Props) => {
  const {t} = useTranslation();
  return (
    <div className={styles.page}>
      <header className={styles.header}>
        <p className={styles.brand}>
          <img src={markUrl} alt="" width={32} height={32} />
          <strong>Hayamimi</strong> {t('console')}
        </p>
        {status}
        <Menu align="end" trigger={<IconButton icon={mdiTranslate} label={t('language')} />}>
          <MenuChoices options={LANGUAGES} value={currentLanguage()} onChange={chooseLanguage} />
        </Menu>
        {account}
      </header>
      <main className={styles.main}>{children}</main>
      <footer className={styles.footer}>{t('independenceNotice')}</footer>
    </div>
  );
};
