import {mdiAlertCircleOutline} from '@mdi/js';
import {t} from 'i18next';
import {Component, type ReactNode} from 'react';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Page} from './Page';

export class CrashBoundary extends Component<{children: ReactNode}> {
  override state = {hasCrashed: false};

  static getDerivedStateFromError = () => ({hasCrashed: true});

  override render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      <Page>
        <EmptyState
          icon={mdiAlertCircleOutline}
          title={t('errors.crashTitle')}
          hint={t('errors.crashHint')}>
          <Button look="primary" onClick={() => window.location.reload()}>
            {t('errors.reload')}
          </Button>
        </EmptyState>
      </Page>
    );
  }
}
