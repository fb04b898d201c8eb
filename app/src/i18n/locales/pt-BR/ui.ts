export const ui = {
  back: 'Voltar',
  close: 'Fechar',
  clearSearch: 'Limpar busca',
  loading: 'Carregando',
  increase: 'Aumentar: {{label}}',
  decrease: 'Diminuir: {{label}}',
  rating: '{{value}} de 5 estrelas',
  stars_one: '{{count}} estrela',
  stars_other: '{{count}} estrelas',
};
