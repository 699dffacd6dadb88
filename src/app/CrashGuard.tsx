// Catches an error in any screen, so that the user gets a message and a way on instead of a blank app.
import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../locale/i18n';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

export class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.centre}>
        <Notice message={i18n.t('crashed')}>
          <Button label={i18n.t('retry')} onPress={() => this.setState({ crashed: false })} />
        </Notice>
      </View>
    );
  }
}

const styles = StyleSheet.create({ centre: { flex: 1, justifyContent: 'center', padding: 24 } });
