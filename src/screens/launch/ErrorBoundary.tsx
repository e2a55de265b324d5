import {Component, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {services} from '../../services/registry';

export const Failure = ({cause, onRetry}: {cause: 'crash' | 'storage'; onRetry(): void}) => {
  const {t} = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('launch.failed')}
      hint={t(`launch.${cause}`)}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
};

export class ErrorBoundary extends Component<PropsWithChildren, {crashed: boolean}> {
  override state = {crashed: false};

  static getDerivedStateFromError = () => ({crashed: true});

  override componentDidCatch(error: unknown) {
    services().crashReporter.recordError(error);
  }

  override render() {
    return this.state.crashed ? (
      <Failure cause="crash" onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}
