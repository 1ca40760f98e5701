// The error boundary around each screen: one screen's crash leaves the others working.
import Wrench from 'lucide-react-native/icons/wrench';
import { Component, type ReactNode } from 'react';

import { Blank, Page } from '@/components/kit';
import { reportCrash } from '@/services/crash';

class CrashGuard extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page title="Sorry">
        <Blank
          icon={Wrench}
          title="This screen stopped working"
          message="Everything you saved is safe. Try it again, or carry on elsewhere in the app."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}

/** A navigator's `screenLayout`. */
export function guardScreen({ children }: { children: ReactNode }) {
  return <CrashGuard>{children}</CrashGuard>;
}
