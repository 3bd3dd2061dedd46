export interface SettingsApi {}
