import { Component } from 'react';

import { Button, EmptyState, Page, PageBody } from '../ui';

/** Turns a rendering error into a way back. `onLeave` leaves the broken screen; without it, it is drawn again. */
export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    const { onLeave, children } = this.props;
    if (!this.state.hasFailed) return children;
    const retry = () => this.setState({ hasFailed: false });
    return (
      <Page title="Sorry">
        <PageBody
          footer={<Button look="main" label={onLeave ? 'Go back' : 'Try again'} onPress={onLeave ?? retry} />}
        >
          <EmptyState
            icon="error-outline"
            title="This screen could not be shown."
            text="Your cases and files are safe."
          />
        </PageBody>
      </Page>
    );
  }
}
