import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StatusBar } from 'expo-status-bar';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { COLORS } from '../../assets/styles/tokens';
import Button from '../ui/Button';
import Header from '../ui/Header';
import MessageState from '../ui/MessageState';
import ScrollPage from '../ui/ScrollPage';

/** Replaces children that threw while rendering with a message, Retry and, if given, `onBack`. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorView onRetry={() => this.setState({ hasError: false })} onBack={this.props.onBack} />
    );
  }
}

function ErrorView({ onRetry, onBack }) {
  const { t } = useTranslation();
  return (
    <View style={styles.screen}>
      <StatusBar style="light" />
      <Header title={t('common.appName')} onBack={onBack} />
      <ScrollPage>
        <MessageState
          icon={faTriangleExclamation}
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button title={t('common.retry')} onPress={onRetry} />
        </MessageState>
      </ScrollPage>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
});
