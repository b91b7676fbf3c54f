import { AppRoot } from '@platazo/frontend/app/AppRoot';
import { registerRootComponent } from 'expo';
import './preview.css';
import { PreviewPanel } from './PreviewPanel';
import { readPreviewSettings } from './settings';
import { browserDevice } from './stand-ins/browser-device';

function Preview() {
  return (
    <>
      <AppRoot apiUrl={readPreviewSettings().apiUrl} device={browserDevice} />
      <PreviewPanel />
    </>
  );
}

registerRootComponent(Preview);
