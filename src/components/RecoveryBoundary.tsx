import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { MessageView } from './MessageView';
import { Screen } from './Screen';

/** Replaces a screen that fails to render. Drafts are in SQLite, so reopening loses none. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <MessageView
          icon={LifeBuoy}
          title="Something went wrong"
          message="Your customers, tickets and drafts are safe on this phone."
        >
          <Button label="Reopen Dewbook" onPress={() => this.setState({ hasError: false })} />
        </MessageView>
      </Screen>
    );
  }
}
