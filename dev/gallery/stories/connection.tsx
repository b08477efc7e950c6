import type { ComponentProps } from 'react';

import { CodeFormView } from '@/features/connection/CodeFormView';
import { ScanView } from '@/features/connection/ScanView';
import { WelcomeView } from '@/features/connection/WelcomeView';

import { doNothing, type Stories, type Story } from '../story';

function createScanStory(props: Partial<ComponentProps<typeof ScanView>>): Story {
  const render = () => (
    <ScanView
      camera={null}
      failure={null}
      isConnecting={false}
      isTorchOn={false}
      onClose={doNothing}
      onEnterCode={doNothing}
      onScanAgain={doNothing}
      onToggleTorch={doNothing}
      {...props}
    />
  );
  return { frame: 'screen', render };
}

function createFormStory(props: Partial<ComponentProps<typeof CodeFormView>>): Story {
  const render = () => (
    <CodeFormView
      cameraState="granted"
      errors={{}}
      failure={null}
      form={{ address: '', code: '' }}
      isConnecting={false}
      onChangeAddress={doNothing}
      onChangeCode={doNothing}
      onClose={doNothing}
      onPaste={doNothing}
      onSubmit={doNothing}
      onUseCamera={doNothing}
      {...props}
    />
  );
  return { frame: 'screen', render };
}

const form = { address: 'harborbakery.example', code: '3f9c1b7e5a2d' };

export const stories: Stories = {
  welcome: {
    frame: 'screen',
    render: () => <WelcomeView onConnectSite={doNothing} onUseDevice={doNothing} />,
  },
  scan: createScanStory({}),
  'scan-connecting': createScanStory({ isConnecting: true }),
  'scan-failure': createScanStory({
    failure: {
      kind: 'refused',
      title: 'Account is not an administrator',
      detail: 'Sign in to harborbakery.example as an administrator, then show a new code.',
    },
  }),
  'form-camera-blocked': createFormStory({ cameraState: 'blocked' }),
  'form-invalid': createFormStory({
    form: { ...form, address: 'harbor bakery' },
    errors: { address: 'Enter an address such as example.com.' },
  }),
  'form-connecting': createFormStory({ form, isConnecting: true }),
  'form-failure': createFormStory({
    form,
    failure: {
      kind: 'unreachable',
      title: 'Site unreachable',
      detail: 'harborbakery.example didn’t answer. Check the address, then try again.',
    },
  }),
};
