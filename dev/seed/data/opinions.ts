import type { Category } from '@partiu/contract';

// Model-written. A review is one remark on what the place serves, one on the visit, or both.

export type Mood = 'delighted' | 'pleased' | 'lukewarm' | 'upset';

export const praise: Record<Category, string[]> = {
  restaurant: [
    'Comida com gosto de casa de vó, e o prato serve dois numa boa.',
    'Tempero no ponto e tudo chegou quentinho.',
    'Guardem espaço pra sobremesa, sério.',
    'Levei meus pais no almoço de domingo e eles não param de falar nisso.',
    'Pedi a sugestão do garçom e foi o melhor prato que comi no mês.',
    'Cardápio enxuto, tudo muito bem feito.',
  ],
  bar: [
    'Chope trincando e colarinho do jeito certo.',
    'A caipirinha é das melhores da cidade 🍋',
    'Porção farta e sequinha, deu pra quatro pessoas.',
    'Mesa na calçada, cerveja gelada e conversa boa. Não precisa de mais nada.',
    'Virou o happy hour oficial da firma.',
    'Fui tomar uma e saí às duas da manhã.',
    'Os petiscos valem a viagem.',
    'Garçom que não deixa o copo esvaziar, do jeito que a gente gosta.',
  ],
  pizza: [
    'Massa leve, borda aerada e molho de tomate de verdade.',
    'A margherita é simples e perfeita.',
    'Dá pra sentir o cheiro do forno desde a esquina.',
    'Pedimos meio a meio e deu briga pelo último pedaço.',
    'Recheio caprichado sem ficar pesado.',
    'Até quem deixa a borda comeu a borda.',
  ],
  japanese: [
    'Peixe fresquíssimo e corte caprichado.',
    'Sentem no balcão e deixem o sushiman escolher.',
    'Arroz na temperatura certa, coisa rara de achar.',
    'O combinado dá pra dois tranquilo.',
    'Os pratos quentes surpreendem tanto quanto o sushi.',
    'Sem cream cheese em tudo, graças a Deus.',
  ],
  burger: [
    'Carne no ponto que eu pedi e pão que não desmancha.',
    'A maionese da casa devia ser vendida em pote.',
    'Batata crocante e lanche suculento 🍔',
    'Simples, bem montado e sem invenção de moda.',
    'Saí rolando, mas feliz.',
    'Entrou no meu top 3 de hambúrguer.',
  ],
  club: [
    'Som limpo e pista cheia até de manhã.',
    'Com nome na lista entrei em cinco minutos.',
    'O set da madrugada foi absurdo 🔥',
    'Ar-condicionado dá conta e o bar anda rápido.',
    'Fui só com amigas e a gente se sentiu segura a noite toda.',
    'Público animado e zero carão.',
  ],
  steakhouse: [
    'Picanha no ponto, macia demais.',
    'A costela desmancha no garfo.',
    'Os acompanhamentos não ficam devendo nada pra carne.',
    'Vá com fome e sem pressa.',
    'Pedi malpassada e veio malpassada. Respeito.',
    'Farofa e vinagrete de respeito.',
  ],
  cafe: [
    'Café coado na hora e pão de queijo saindo do forno.',
    'Cantinho sossegado, dá pra ler ou trabalhar a tarde toda.',
    'O bolo do dia estava molhadinho ☕',
    'A barista explicou cada grão com a maior paciência.',
    'Meu café da manhã de sábado agora é aqui.',
    'Espresso bem tirado, nem precisa de açúcar.',
  ],
};

export const remarks: Record<Mood, string[]> = {
  delighted: [
    'Atendimento nota dez do começo ao fim.',
    'Já quero voltar!',
    'Comemorei meu aniversário aqui e a equipe foi um amor.',
    'Preço justo pelo que entrega.',
    'Terceira vez que venho e nunca decepciona.',
    'Trouxe uns amigos de fora e eles amaram.',
    'Clima delicioso, a gente nem viu a hora passar.',
    'Recomendo de olhos fechados.',
    'Melhor achado do bairro.',
    'Dá pra ver que o pessoal gosta do que faz.',
  ],
  pleased: [
    'Só achei um pouco barulhento.',
    'Enche rápido, então cheguem cedo.',
    'Não é barato, mas vale.',
    'Só a conta que demorou um pouquinho.',
    'Estacionar por perto é difícil, melhor ir de metrô.',
    'Faltou pouco pras cinco estrelas.',
    'O espaço é meio apertado, mas faz parte.',
  ],
  lukewarm: [
    'Bom, mas esperava mais pelo tanto que falam.',
    'Fui num dia lotado e o atendimento se perdeu. Vou dar outra chance durante a semana.',
    'Ok. Nada de errado, nada de especial.',
    'O lugar é bonito, mas os preços subiram bastante.',
    'Equipe simpática, só que tudo demorou demais.',
  ],
  upset: [
    'Quarenta minutos pra ser atendido e o pedido ainda veio trocado.',
    'Cobraram item que a gente não pediu. Confiram a conta.',
    'Muito cheio e abafado, fomos embora cedo.',
    'Já foi bem melhor. Uma pena.',
  ],
};

export const replies: Record<Mood, string[]> = {
  delighted: [
    'Que alegria ler isso! Já mostramos pra equipe toda.',
    'Valeu demais! A casa é sua, volte sempre.',
  ],
  pleased: ['Obrigado pela visita e pelo toque. Na próxima a gente busca a quinta estrela!'],
  lukewarm: [
    'Obrigado pela sinceridade. Já conversamos com a equipe e queremos te receber melhor na próxima.',
  ],
  upset: [
    'Sentimos muito, não é assim que gostamos de receber. Procure a gerência quando voltar: queremos consertar essa impressão.',
  ],
};
