import { Component, type ReactNode } from 'react';
import { ActionButton } from '@/components/main/shared';
import { i18n } from '@/i18n';
import { TroubleScreen } from './TroubleScreen';

/** Catches a screen's crash. The diary lives outside React, so starting the screens again loses nothing. */
export class CrashGuard extends Component<{ children: ReactNode }, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <TroubleScreen title={i18n.t('crash.title')} text={i18n.t('crash.text')}>
        <ActionButton label={i18n.t('crash.back')} onPress={() => this.setState({ hasCrashed: false })} />
      </TroubleScreen>
    );
  }
}
