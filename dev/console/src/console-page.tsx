import { useQuery } from '@tanstack/react-query';
import { useRef, type ReactNode } from 'react';
import { clockQuery } from './api.ts';
import { ClockControls } from './clock-controls.tsx';
import { FirstSaleSteps } from './first-sale-steps.tsx';
import { getPhoneUrl, readQrCode } from './frames/phone-frame.ts';
import { pasteCode } from './frames/terminal-frame.ts';
import { HoldersPanel } from './panels/holders-panel.tsx';
import { MobileMoneyPanel } from './panels/mobile-money-panel.tsx';
import { PushPanel } from './panels/push-panel.tsx';
import { SmsPanel } from './panels/sms-panel.tsx';
import { StaffPanel } from './panels/staff-panel.tsx';
import { TerminalPanel } from './panels/terminal-panel.tsx';

export function ConsolePage(): ReactNode {
  const phoneFrame = useRef<HTMLIFrameElement>(null);
  const terminalFrame = useRef<HTMLIFrameElement>(null);
  const { isError: isServerUnreachable } = useQuery(clockQuery);

  async function scanCode(): Promise<void> {
    pasteCode(terminalFrame.current, await readQrCode(phoneFrame.current));
  }

  return (
    <>
      <header className="page-header">
        <h1>
          Fuel Card <span>console</span>
        </h1>
        <ClockControls />
        <button popoverTarget="staff">Back office</button>
      </header>
      <div id="staff" popover="auto">
        <StaffPanel />
      </div>
      {isServerUnreachable && (
        <p role="alert">The server does not answer. Check that npm run dev is still running.</p>
      )}
      <main>
        <iframe
          ref={phoneFrame}
          className="phone-frame"
          title="Phone"
          src={getPhoneUrl()}
          allow="clipboard-read; clipboard-write; geolocation"
        />
        <div className="sale-column">
          <FirstSaleSteps scanCode={scanCode} />
          <TerminalPanel frameRef={terminalFrame} />
        </div>
        <div className="inbox-column">
          <SmsPanel />
          <MobileMoneyPanel />
          <PushPanel phoneFrame={phoneFrame} />
          <HoldersPanel />
          <small>
            The network and its people are invented. Towns: data from GeoNames (geonames.org), CC BY
            4.0.
          </small>
        </div>
      </main>
    </>
  );
}
