export { PreferenceFields } from './components/PreferenceFields';
export { SettingsScreen } from './components/SettingsScreen';
export { usePreferencesForm } from './hooks/usePreferencesForm';
