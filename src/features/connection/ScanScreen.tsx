import { getStringAsync } from 'expo-clipboard';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';

import { showFailure } from '@/components/ui/toast';
import { useErrorAnnouncement } from '@/components/ui/use-error-announcement';
import { parseConnectionCode } from '@/domain/connection-code';
import {
  applyCode,
  type ConnectionForm,
  type ConnectionFormErrors,
  parseConnectionForm,
} from '@/domain/connection-form';
import { useGoBack } from '@/features/navigation/use-go-back';
import { useRuntime } from '@/runtime/runtime-context';

import { CodeFormView } from './CodeFormView';
import { ScanView } from './ScanView';
import { useCameraState } from './use-camera-state';
import { useSiteConnection } from './use-site-connection';

export function ScanScreen(): ReactNode {
  const { ScannerView } = useRuntime().services.qrScanner;
  const goBack = useGoBack();
  const { cameraState, enableCamera, reportCameraError } = useCameraState();
  const { isConnecting, failure, connect, clearFailure } = useSiteConnection();
  const [isFormChosen, setIsFormChosen] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [form, setForm] = useState<ConnectionForm>({ address: '', code: '' });
  const [errors, setErrors] = useState<ConnectionFormErrors>({});
  useErrorAnnouncement(failure && `${failure.title}. ${failure.detail}`);

  function changeForm(changedForm: ConnectionForm): void {
    setForm(changedForm);
    setErrors({});
  }

  function submitForm(): void {
    const result = parseConnectionForm(form);
    if ('errors' in result) setErrors(result.errors);
    else connect(() => result.code);
  }

  function chooseInput(isForm: boolean): void {
    clearFailure();
    setIsFormChosen(isForm);
    if (!isForm) enableCamera();
  }

  const isCameraUsable = cameraState === 'granted' || cameraState === 'requesting';
  if (isFormChosen || !isCameraUsable) {
    const changeCode = (code: string): void => changeForm(applyCode(form, code));
    return (
      <CodeFormView
        cameraState={cameraState}
        errors={errors}
        failure={failure}
        form={form}
        isConnecting={isConnecting}
        onChangeAddress={(address) => changeForm({ ...form, address })}
        onChangeCode={changeCode}
        onClose={goBack}
        onPaste={() => void getStringAsync().then(changeCode, showFailure)}
        onSubmit={submitForm}
        onUseCamera={() => chooseInput(false)}
      />
    );
  }

  const isPaused = isConnecting || failure !== null;
  const camera = cameraState === 'granted' && (
    <ScannerView
      isTorchOn={isTorchOn}
      onCameraError={reportCameraError}
      onScan={isPaused ? undefined : (text) => connect(() => parseConnectionCode(text))}
    />
  );
  return (
    <>
      <StatusBar style="light" />
      <ScanView
        camera={camera}
        failure={failure}
        isConnecting={isConnecting}
        isTorchOn={isTorchOn}
        onClose={goBack}
        onEnterCode={() => chooseInput(true)}
        onScanAgain={clearFailure}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
      />
    </>
  );
}
