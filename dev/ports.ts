export const defaultPorts = { api: 3000, app: 8081, mailbox: 8025, doors: 8026 };
