import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeDocumentView } from './DocumentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'replaces the web view after %s',
  async (eventName) => {
    await render(<NativeDocumentView html="<p>Total</p>" label="Invoice" />);
    const terminatedView = screen.getByLabelText('Invoice');
    await fireEvent(terminatedView, eventName);
    expect(terminatedView).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Invoice')).toHaveProp('source', { html: '<p>Total</p>' });
  },
);
