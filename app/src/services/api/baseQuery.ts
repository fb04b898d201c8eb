import { nanoid } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import type { AxiosRequestConfig } from 'axios';
import { clocksCompared, serverLost } from '../../store/connection';
import type { StoreServices } from '../../store/services';
import { selectToken, signedOut, type WithSession } from '../../store/session';
import type { DeviceServices, PickedPhoto } from '../device';
import { http } from '../http';
import { toFailure, type Failure } from './failure';

interface Call extends Pick<AxiosRequestConfig, 'method' | 'url' | 'params' | 'data'> {
  isWrite?: boolean;
  photo?: PickedPhoto;
}

const UPLOAD_TIMEOUT_MS = 90_000;

async function asUpload(photo: PickedPhoto, device: DeviceServices) {
  const data = new FormData();
  data.append('file', await device.toFilePart(photo));
  return { data, timeout: UPLOAD_TIMEOUT_MS };
}

export const baseQuery: BaseQueryFn<Call, unknown, Failure> = async (call, store) => {
  const { isWrite, photo, ...request } = call;
  const { device, unansweredWrites } = store.extra as StoreServices;
  const currentToken = () => selectToken(store.getState() as WithSession);
  const token = currentToken();

  const headers: Record<string, string> = {};
  if (isWrite && token) {
    const input = JSON.stringify(call);
    const key = unansweredWrites.get(input) ?? nanoid();
    unansweredWrites.set(input, key);
    headers['Idempotency-Key'] = key;
  }
  // Once any write is answered, repeating an earlier one is a new wish (join, leave, join again).
  const forgetKeys = () => isWrite && unansweredWrites.clear();

  try {
    const upload = photo && (await asUpload(photo, device));
    const response = await http.request({ ...request, ...upload, headers, signal: store.signal });
    forgetKeys();
    const { date } = response.headers;
    if (date) store.dispatch(clocksCompared(Date.parse(date) - Date.now()));
    return { data: response.data };
  } catch (error) {
    if (store.signal.aborted) return { error: { code: 'UNKNOWN' } };
    const failure = toFailure(error);
    if (failure.status && failure.status < 500) forgetKeys();
    if (failure.code === 'OFFLINE') store.dispatch(serverLost());
    // A late answer to an earlier session must not end the present one.
    if (failure.status === 401 && token && token === currentToken()) {
      store.dispatch(signedOut({ expired: true }));
    }
    return { error: failure };
  }
};
