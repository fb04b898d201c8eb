/** The base colours that the app, the e-mails and the web pages share. */
export const palette = {
  light: {
    background: '#F6F8FC',
    card: '#FFFFFF',
    text: '#0F172A',
    secondary: '#475569',
    border: '#E2E8F0',
    brand: '#3B82F6',
    link: '#2563EB',
    dangerText: '#B91C1C',
  },
  dark: {
    background: '#0F0F1A',
    card: '#1A1A2E',
    text: '#F1F5F9',
    secondary: '#94A3B8',
    border: '#334155',
    brand: '#60A5FA',
    link: '#60A5FA',
    dangerText: '#FCA5A5',
  },
  gradient: ['#60A5FA', '#2563EB'],
} as const;
