import {CONSOLE_CODE_LENGTH, normalizeConsoleCode} from '@hayamimi/core';
import {useState, type SubmitEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../components/Button';
import fields from '../components/fields.module.css';
import {useRequest} from '../components/useRequest';
import {signIn} from '../stores/session';
import styles from './SignInPage.module.css';

export const CodeForm = () => {
  const {t} = useTranslation();
  // Kept as typed: rewriting the text would break a Japanese input method's composition.
  const [typed, setTyped] = useState('');
  const [isIncomplete, setIncomplete] = useState(false);
  const request = useRequest();
  const problem = isIncomplete ? t('signIn.incomplete') : request.problem;

  const submit = (event: SubmitEvent) => {
    event.preventDefault();
    const code = normalizeConsoleCode(typed);
    if (code.length === CONSOLE_CODE_LENGTH) {
      request.run(() => signIn({code}));
    } else {
      setIncomplete(true);
    }
  };

  const type = (text: string) => {
    setTyped(text);
    setIncomplete(false);
    request.clear();
  };

  return (
    <form className={styles.form} onSubmit={submit}>
      <label className={fields.labelled}>
        {t('signIn.code')}
        <input
          className={fields.input}
          value={typed}
          placeholder={t('signIn.codeLength')}
          autoFocus
          autoComplete="one-time-code"
          autoCapitalize="characters"
          spellCheck={false}
          aria-invalid={Boolean(problem)}
          aria-describedby={problem && 'code-problem'}
          onChange={event => type(event.target.value)}
        />
      </label>
      {problem && (
        <p id="code-problem" className={fields.error} role="alert">
          {problem}
        </p>
      )}
      <Button type="submit" look="primary" isBusy={request.isBusy}>
        {t('signIn.submit')}
      </Button>
    </form>
  );
};
