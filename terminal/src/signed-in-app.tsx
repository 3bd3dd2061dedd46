import { Clock, Fuel, Package, ReceiptText, Store } from 'lucide-react';
import type { ReactElement } from 'react';
import { Navigate, Route, Routes } from 'react-router';
import { AttendantsPage } from './features/attendants/attendants-page.tsx';
import { OrdersPage } from './features/orders/orders-page.tsx';
import { useNewOrderCount } from './features/orders/use-orders.ts';
import { CorrectionPage } from './features/receipts/correction-page.tsx';
import { ReceiptPage } from './features/receipts/receipt-page.tsx';
import { ReceiptsPage } from './features/receipts/receipts-page.tsx';
import { SalePage } from './features/sale/sale-page.tsx';
import { usePastedCode } from './features/sale/use-pasted-code.ts';
import { CurrentShiftPage } from './features/shifts/current-shift-page.tsx';
import { OpenShiftPrompt } from './features/shifts/open-shift-prompt.tsx';
import { ShiftReportPage } from './features/shifts/shift-report-page.tsx';
import { StationPage } from './features/station/station-page.tsx';
import { defineStrings } from './platform/i18n.ts';
import { useStore } from './platform/store.ts';
import { currentSaleIdStore } from './platform/stores.ts';
import { useTerminalState } from './platform/terminal-state.ts';
import { AppFrame } from './ui/app-frame.tsx';
import { TabBar } from './ui/tab-bar.tsx';

const useStrings = defineStrings('tabs', {
  fr: { sale: 'Vente', receipts: 'Reçus', orders: 'Commandes', shift: 'Quart', station: 'Station' },
  en: { sale: 'Sale', receipts: 'Receipts', orders: 'Orders', shift: 'Shift', station: 'Station' },
});

export function SignedInApp(): ReactElement {
  const t = useStrings();
  const { shiftId } = useTerminalState();
  const currentSaleId = useStore(currentSaleIdStore);
  const newOrderCount = useNewOrderCount();
  usePastedCode();

  const tabs = [
    { path: '/', label: t('sale'), icon: Fuel },
    { path: '/receipts', label: t('receipts'), icon: ReceiptText },
    { path: '/orders', label: t('orders'), icon: Package, badgeCount: newOrderCount },
    { path: '/shifts', label: t('shift'), icon: Clock },
    { path: '/station', label: t('station'), icon: Store },
  ];
  // A fill from another terminal can be finished here without a shift.
  const canShowSale = shiftId !== undefined || currentSaleId !== undefined;

  return (
    <AppFrame navigation={<TabBar tabs={tabs} />}>
      <Routes>
        <Route index element={canShowSale ? <SalePage /> : <OpenShiftPrompt />} />
        <Route path="receipts" element={<ReceiptsPage />} />
        <Route path="receipts/:id" element={<ReceiptPage />} />
        <Route path="receipts/:id/correction" element={<CorrectionPage />} />
        <Route path="orders" element={<OrdersPage />} />
        <Route path="shifts" element={<CurrentShiftPage />} />
        <Route path="shifts/:id" element={<ShiftReportPage />} />
        <Route path="station" element={<StationPage />} />
        <Route path="station/attendants" element={<AttendantsPage />} />
        <Route path="*" element={<Navigate to="/" replace />} />
      </Routes>
    </AppFrame>
  );
}
