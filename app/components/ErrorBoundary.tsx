import {Component, useEffect} from 'react';
import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from '../context/ThemeContext';
import {useAppDispatch} from '../redux/hooks';
import {endConversation} from '../redux/thunks/session';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {Page} from './Page';

function ErrorPage({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const dispatch = useAppDispatch();

  // The Conversation screen is unmounted, so nothing else could stop its recorder.
  useEffect(() => {
    dispatch(endConversation());
  }, [dispatch]);

  return (
    <Page footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        icon="alert-circle-outline"
        color={colors.error}
        title={t('crash.title')}
        message={t('crash.message')}
      />
    </Page>
  );
}

/** Replaces children that threw while rendering with a page that can mount them again. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (this.state.hasError) {
      return <ErrorPage onRetry={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
