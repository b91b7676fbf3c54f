import { readPreviewSettings, updatePreviewSettings } from './settings';

const SWITCHES = [
  {
    name: 'location',
    label: 'Location',
    options: { madrid: 'Central Madrid', browser: 'Real position', denied: 'Denied' },
  },
  { name: 'camera', label: 'Camera', options: { allowed: 'Real camera', denied: 'Denied' } },
] as const;

/** The switches beside the app's column. The style sheet hides them in a narrow window. */
export function PreviewPanel() {
  const settings = readPreviewSettings();

  function changeSetting(name: string, value: string) {
    updatePreviewSettings({ [name]: value });
    window.location.reload();
  }

  return (
    <aside className="preview-panel">
      <h1>Browser preview</h1>
      {SWITCHES.map(({ name, label, options }) => (
        <label key={name}>
          {label}
          <select defaultValue={settings[name]} onChange={(event) => changeSetting(name, event.target.value)}>
            {Object.entries(options).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      <a href={`${settings.apiUrl}/dev`} target="_blank" rel="noreferrer">
        Sample logins and codes
      </a>
    </aside>
  );
}
