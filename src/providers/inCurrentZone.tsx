import { Fragment, type ReactNode } from 'react';
import type { Routes } from '@/shared/config/routes';
import { useZone } from '@/state/today';

const holdsTyping = (name: keyof Routes) =>
  name.endsWith('Editor') || ['Onboarding', 'RecordPayment', 'Import', 'Settings'].includes(name);

function InCurrentZone({ children }: { children: ReactNode }) {
  return <Fragment key={useZone()}>{children}</Fragment>;
}

/** A `screenLayout` that draws a screen anew when the device changes time zone. A form keeps what was typed. */
export const inCurrentZone = (screen: { route: { name: keyof Routes }; children: ReactNode }) =>
  holdsTyping(screen.route.name) ? <>{screen.children}</> : <InCurrentZone>{screen.children}</InCurrentZone>;
