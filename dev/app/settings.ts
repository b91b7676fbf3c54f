export interface PreviewSettings {
  apiUrl: string;
  location: 'madrid' | 'browser' | 'denied';
  camera: 'allowed' | 'denied';
}

const STORAGE_KEY = 'preview-settings';
const DEFAULT_SETTINGS: PreviewSettings = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  location: 'madrid',
  camera: 'allowed',
};

const readOverrides = (): Partial<PreviewSettings> => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}');

export function readPreviewSettings(): PreviewSettings {
  return { ...DEFAULT_SETTINGS, ...readOverrides() };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readOverrides(), ...changes }));
}
