import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { phoneServices } from './src/services/device/phoneServices';

// Inlined at build time. Metro's cache would keep an earlier address, so `bundle` clears it.
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('Set EXPO_PUBLIC_API_URL to the address of the Partiu server.');

registerRootComponent(() => createElement(App, { apiUrl, device: phoneServices }));
