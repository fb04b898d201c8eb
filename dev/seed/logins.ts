export const logins = {
  guest: { email: 'guest@partiu.test', name: 'Marina Duarte' },
  owner: { email: 'owner@partiu.test', name: 'Nilo Barbosa' },
  host: { email: 'host@partiu.test', name: 'Joana Menezes' },
};
