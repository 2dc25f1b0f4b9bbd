export { PaywallScreen } from './components/PaywallScreen';
export { useFreeLimitGate } from './hooks/useFreeLimitGate';
export { refreshEntitlement } from './services/subscription';
