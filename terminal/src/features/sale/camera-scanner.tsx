import { Camera, CameraOff, QrCode } from 'lucide-react';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { scanQrCodes } from '../../platform/camera.ts';
import { createPersistentStore, useStore } from '../../platform/store.ts';
import { Banner } from '../../ui/banner.tsx';
import { Button, IconButton } from '../../ui/button.tsx';
import './camera-scanner.css';
import { parseToken } from './payment-code.ts';
import { useStrings } from './strings.ts';

const cameraStore = createPersistentStore('fuel-card.terminal.camera');

interface CameraPreviewProps {
  onText: (text: string) => void;
  onFailure: () => void;
}

function CameraPreview({ onText, onFailure }: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportText = useEffectEvent(onText);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!videoRef.current) return;
    const controller = new AbortController();
    scanQrCodes(videoRef.current, (text) => reportText(text), controller.signal).catch(() => {
      if (!controller.signal.aborted) reportFailure();
    });
    return () => controller.abort();
  }, []);

  return <video ref={videoRef} muted playsInline aria-hidden />;
}

/** Once turned on, the camera starts by itself for each sale. */
export function CameraScanner({ onToken }: { onToken: (token: string) => void }): ReactElement {
  const t = useStrings();
  const isOn = useStore(cameraStore) === 'on';
  const [problem, setProblem] = useState<'cameraUnavailable' | 'foreignQrCode'>();

  function switchCamera(state: 'on' | 'off'): void {
    cameraStore.setValue(state);
    setProblem(undefined);
  }

  function readText(text: string): void {
    const token = parseToken(text);
    if (token) onToken(token);
    else setProblem('foreignQrCode');
  }

  function showFailure(): void {
    cameraStore.setValue('off');
    setProblem('cameraUnavailable');
  }

  return (
    <>
      <div className="camera-scanner">
        {isOn ? (
          <>
            <CameraPreview onText={readText} onFailure={showFailure} />
            <div className="camera-target" />
            <IconButton
              icon={CameraOff}
              label={t('turnCameraOff')}
              onClick={() => switchCamera('off')}
            />
          </>
        ) : (
          <>
            {problem === 'cameraUnavailable' ? (
              <p className="centered" role="status">
                {t(problem)}
              </p>
            ) : (
              <QrCode size={64} strokeWidth={1.5} />
            )}
            <Button variant="accent" icon={Camera} onClick={() => switchCamera('on')}>
              {t('turnCameraOn')}
            </Button>
          </>
        )}
      </div>
      {problem === 'foreignQrCode' && <Banner tone="warning">{t(problem)}</Banner>}
    </>
  );
}
