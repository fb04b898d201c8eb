export const discover = {
  categories: {
    restaurant: 'Restaurante',
    bar: 'Bar',
    pizza: 'Pizzaria',
    japanese: 'Japonês',
    burger: 'Hambúrguer',
    club: 'Balada',
    steakhouse: 'Churrascaria',
    cafe: 'Café',
  },
  crowd: {
    title: 'Movimento',
    low: 'Tranquilo',
    normal: 'Normal',
    high: 'Lotado',
    spoken: 'Movimento: {{level}}',
    updated: 'atualizado há {{minutes}} min',
    stale: 'sem atualização recente',
  },
  route: {
    action: 'Rota',
    title: 'Como chegar',
    failed: 'Não deu para abrir. Veja se o app está instalado.',
  },
  share: {
    action: 'Compartilhar',
    message: 'Partiu {{name}}? {{url}}',
    failed: 'Não deu para compartilhar neste aparelho.',
  },
};
