import {useTranslation} from 'react-i18next';
import fields from '../components/fields.module.css';
import {Page} from '../components/Page';
import {Banner} from '../components/Tone';
import type {ConsoleServices} from '../services/types';
import type {Farewell} from '../stores/session';
import {CodeForm} from './CodeForm';
import {Illustration} from './Illustration';
import {ProviderSignIn} from './ProviderSignIn';
import styles from './SignInPage.module.css';

interface Props {
  services: ConsoleServices;
  farewell?: Farewell;
}

export const SignInPage = ({services, farewell}: Props) => {
  const {t} = useTranslation();
  return (
    <Page>
      <div className={styles.card}>
        <section className={styles.entry}>
          <div>
            <h1>{t('signIn.title')}</h1>
            <p className={fields.hint}>{t('signIn.lead')}</p>
          </div>
          {farewell && <Banner tone="accent">{t(`signIn.farewell.${farewell}`)}</Banner>}
          <CodeForm />
          <ProviderSignIn services={services} />
        </section>
        <section className={styles.guide}>
          <Illustration />
          <h2>{t('signIn.whereTitle')}</h2>
          <ol>
            {t('signIn.steps', {returnObjects: true}).map(step => (
              <li key={step}>{step}</li>
            ))}
          </ol>
        </section>
      </div>
    </Page>
  );
};
