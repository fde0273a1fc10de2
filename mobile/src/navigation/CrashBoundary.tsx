import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { EmptyNotice, Page } from '../components';

/** Keeps one screen's failure from blanking the app. */
export class CrashBoundary extends Component<PropsWithChildren, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <EmptyNotice
          icon="cloudy-outline"
          title="This screen could not be shown"
          message="Everything you saved is safe."
          action={{ label: 'Try again', onPress: () => this.setState({ crashed: false }) }}
        />
      </Page>
    );
  }
}
