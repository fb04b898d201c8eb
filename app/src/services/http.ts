import axios from 'axios';

/** Every call to the server goes through this instance. */
export const http = axios.create({ timeout: 15_000, transitional: { clarifyTimeoutError: true } });

export function setApiUrl(url: string) {
  http.defaults.baseURL = url.replace(/\/+$/, '');
}

export function setBearerToken(token: string | null) {
  http.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** The full address of one of the server's paths, such as `/terms`. */
export const serverUrl = (path: string) => `${http.defaults.baseURL}${path}`;
