import { endpoints } from '@platazo/contract';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { invalidateEndpoints } from '../src/data/queries/cache';
import { useApiQuery } from '../src/data/queries/useApiQuery';
import { connectRealtime } from '../src/data/realtime';
import { useServices } from '../src/data/services';
import { useAppSelector } from '../src/data/store';
import { setAccount } from '../src/data/store/session';
import { locateDevice } from '../src/features/area/locate';
import { startOutbox } from '../src/features/outbox/outbox';
import { useLanguage } from '../src/i18n/useLanguage';

const LOCALIZED_ENDPOINTS = [endpoints.getLegalDocument, endpoints.searchPlaces, endpoints.getNearestArea];

/** Keeps the socket open and the stored account current. */
function SessionTasks({ token }: { token: string }) {
  const services = useServices();
  const language = useLanguage();
  const account = useApiQuery(endpoints.getAccount, {}).data;

  useEffect(() => connectRealtime(services, token), [services, token]);

  useEffect(() => {
    if (account) services.store.dispatch(setAccount(account));
  }, [account, services]);

  useEffect(() => {
    if (!account || account.language === language) return;
    // On failure, the next launch tries again.
    services.api.call(endpoints.updateAccount, { body: { language } }).then(
      () => invalidateEndpoints(services.queryClient, [endpoints.getAccount]),
      () => undefined,
    );
  }, [account, language, services]);

  return null;
}

/** What runs for as long as the app is open. */
export function BackgroundTasks() {
  const services = useServices();
  const language = useLanguage();
  const token = useAppSelector((state) => state.session.token);

  useEffect(() => onlineManager.setEventListener(services.device.system.subscribeToNetwork), [services]);
  useEffect(() => startOutbox(services), [services]);
  useEffect(() => void invalidateEndpoints(services.queryClient, LOCALIZED_ENDPOINTS), [language, services]);

  useEffect(() => {
    function refreshPosition() {
      if (services.store.getState().preferences.hasAskedForLocation)
        void locateDevice(services, { canPrompt: false });
    }
    refreshPosition();
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active') refreshPosition();
    });
    return () => subscription.remove();
  }, [services]);

  return token && <SessionTasks token={token} />;
}
