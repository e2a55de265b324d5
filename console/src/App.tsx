import './theme/base.css';
import './i18n';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import markUrl from '../../assets/mark.svg';
import {CrashBoundary} from './components/CrashBoundary';
import {Page} from './components/Page';
import {Trouble} from './components/Trouble';
import type {ConsoleServices} from './services/types';
import {SignInPage} from './signIn/SignInPage';
import {resumeSession, useSession} from './stores/session';
import {Workspace} from './workspace/Workspace';

interface Props {
  services: ConsoleServices;
}

const CurrentPage = ({services}: Props) => {
  const session = useSession();
  switch (session.status) {
    case 'checking':
      return <Page />;
    case 'failed':
      return (
        <Page>
          <Trouble error={session.error} onRetry={resumeSession} />
        </Page>
      );
    case 'signedOut':
      return <SignInPage services={services} farewell={session.farewell} />;
    case 'signedIn':
      return <Workspace />;
  }
};

export const App = ({services}: Props) => {
  const {t, i18n} = useTranslation();

  useEffect(() => {
    void resumeSession();
  }, []);

  useEffect(() => {
    document.documentElement.lang = i18n.language;
    document.title = `Hayamimi ${t('console')}`;
  }, [t, i18n.language]);

  return (
    <CrashBoundary>
      <link rel="icon" href={markUrl} />
      <CurrentPage services={services} />
    </CrashBoundary>
  );
};
