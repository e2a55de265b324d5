import type {Provider} from '@hayamimi/core';
import {useState} from 'react';
import {Button} from '../../console/src/components/Button';
import {Dialog} from '../../console/src/components/Dialog';
import type {ProviderSignInProps} from '../../console/src/services/types';
import {ProviderButton} from '../../console/src/signIn/ProviderButton';
import {createDevControls} from '../device/devControls';

/** The same people as in the phone's test login. */
const TESTERS = ['tester-1', 'tester-2'];

const controls = createDevControls('/dev');

export const testLoginFor = (provider: Provider) =>
  function TestLogin({onProof, onFailure}: ProviderSignInProps) {
    const [isAsking, setAsking] = useState(false);

    const signInAs = (subject: string) => {
      setAsking(false);
      controls.issueIdentityToken(provider, subject).then(onProof, onFailure);
    };

    return (
      <>
        <ProviderButton provider={provider} onClick={() => setAsking(true)} />
        {isAsking && (
          <Dialog title="Test login" onClose={() => setAsking(false)}>
            <p>Choose the tester that you linked in the app. The token is signed by a local key.</p>
            {TESTERS.map(subject => (
              <Button key={subject} onClick={() => signInAs(subject)}>
                {subject}
              </Button>
            ))}
          </Dialog>
        )}
      </>
    );
  };
