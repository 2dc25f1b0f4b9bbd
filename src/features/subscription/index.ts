export { PaywallScreen } from './components/PaywallScreen';
export { isGated, useFreeLimitGate } from './hooks/useFreeLimitGate';
export { refreshEntitlement } from './services/subscription';
