import type { Category } from '@partiu/contract';
import type { DishArt } from '../art';

type Dish = [name: string, description: string, reais: number, art?: DishArt];

const chope: Dish = ['Chope claro', '300 ml, com três dedos de colarinho', 13, 'chope'];
const stout: Dish = ['Chope escuro', '300 ml, cremoso e tostado', 15, 'stout'];
const caipirinha: Dish = ['Caipirinha', 'Cachaça de alambique e limão-taiti', 26, 'caipirinha'];
const negroni: Dish = ['Negroni', 'Gim, vermute tinto e bitter', 36, 'negroni'];
const wine: Dish = ['Taça de tinto', 'Merlot da Serra Gaúcha', 32, 'wine'];
const juice: Dish = ['Suco de laranja', 'Espremido na hora, 400 ml', 13, 'juice'];
const water: Dish = ['Água mineral', 'Com ou sem gás', 7];
const fries: Dish = ['Batata frita', 'Com alecrim e molho da casa', 32, 'fries'];
const coxinha: Dish = ['Coxinha de frango', 'Seis unidades, com requeijão', 36, 'coxinha'];
const pastel: Dish = ['Trio de pastéis', 'Carne, queijo e palmito', 29, 'pastel'];
const salad: Dish = ['Salada da casa', 'Folhas, tomate, manga e queijo fresco', 38, 'salad'];
const cheeseBread: Dish = ['Pão de queijo', 'Cestinha, com queijo da Canastra', 19, 'cheeseBread'];
const pudim: Dish = ['Pudim de leite', 'Lisinho, com calda de caramelo', 19, 'pudim'];

/** Each category's sections, in menu order. */
export const menus: Record<Category, Record<string, Dish[]>> = {
  bar: {
    Petiscos: [coxinha, pastel, fries, ['Caldinho de feijão', 'Com torresmo e cebolinha', 18]],
    'Para dividir': [
      ['Picanha na tábua', 'Com farofa, vinagrete e pão de alho', 112, 'steak'],
      ['Feijoada da casa', 'Arroz, couve e laranja. Serve dois', 98, 'feijoada'],
    ],
    Bebidas: [chope, stout, caipirinha, negroni, water],
    Sobremesas: [pudim],
  },
  restaurant: {
    Entradas: [pastel, salad, ['Dadinho de tapioca', 'Com geleia de pimenta', 34]],
    Principais: [
      ['Moqueca de camarão', 'Dendê, leite de coco, arroz e pirão', 118, 'moqueca'],
      ['Feijoada completa', 'Arroz, couve, farofa e laranja', 76, 'feijoada'],
      ['Talharim com ragu', 'Massa fresca e costela desfiada', 64, 'pasta'],
    ],
    Sobremesas: [pudim, ['Cocada de forno', 'Com sorvete de tapioca', 24]],
    Bebidas: [caipirinha, wine, juice, water],
  },
  pizza: {
    Pizzas: [
      ['Margherita', 'Muçarela, tomate e manjericão fresco', 68, 'margherita'],
      ['Calabresa', 'Calabresa artesanal, cebola e azeitona', 66, 'calabresa'],
      ['Búfala', 'Muçarela de búfala, tomate-cereja e pesto', 82, 'margherita'],
      ['Diavola', 'Salame picante e fio de mel', 79, 'calabresa'],
    ],
    'Da cozinha': [['Espaguete ao sugo', 'Molho apurado por seis horas', 52, 'pasta'], salad],
    Sobremesas: [pudim, ['Cannoli', 'Ricota, laranja e pistache', 22]],
    Bebidas: [wine, chope, water],
  },
  japanese: {
    Entradas: [
      ['Guioza', 'Seis unidades, de porco com nirá', 34, 'gyoza'],
      ['Missoshiru', 'Com tofu e cebolinha', 14],
    ],
    'Do balcão': [
      ['Combinado do dia', 'Dezoito peças escolhidas pelo sushiman', 98, 'sushi'],
      ['Tirashi', 'Salmão, atum e manga sobre arroz', 72, 'poke'],
    ],
    Quentes: [
      ['Shoyu lámen', 'Barriga de porco, ovo marinado e nori', 56, 'ramen'],
      ['Karaague', 'Frango frito com gengibre', 42],
    ],
    Bebidas: [['Saquê junmai', 'Jarra de 180 ml, quente ou gelado', 44, 'sake'], chope, water],
  },
  burger: {
    Hambúrgueres: [
      ['Smash duplo', 'Dois discos, cheddar e picles no brioche', 38, 'burger'],
      ['X-salada da casa', 'Queijo prato, alface e maionese verde', 35, 'burger'],
      ['Vegetariano', 'Grão-de-bico, cogumelos e queijo meia cura', 36, 'burger'],
    ],
    Porções: [fries, coxinha],
    Bebidas: [chope, stout, juice, ['Milk-shake de paçoca', '400 ml', 26]],
  },
  club: {
    Drinques: [
      ['Rosa-choque', 'Gim, pitaia e espuma de gengibre', 39, 'cocktail'],
      negroni,
      caipirinha,
    ],
    'Chope e sem álcool': [chope, ['Energético', 'Lata de 250 ml', 20], water],
    'Para beliscar': [fries, pastel],
  },
  steakhouse: {
    Entradas: [cheeseBread, ['Linguiça na brasa', 'Com chimichurri', 36]],
    'Da brasa': [
      ['Picanha', '500 g, com farofa de ovos e vinagrete', 149, 'steak'],
      ['Fraldinha', '450 g, na manteiga de alho', 112, 'steak'],
      ['Galeto', 'Marinado em ervas, com polenta frita', 68],
    ],
    Acompanhamentos: [fries, salad],
    Sobremesas: [pudim],
    Bebidas: [wine, caipirinha, chope],
  },
  cafe: {
    Cafés: [
      ['Espresso', 'Grãos do Sul de Minas', 9, 'espresso'],
      ['Cappuccino', 'Com leite integral ou de aveia', 15, 'coffee'],
    ],
    Salgados: [cheeseBread, ['Pão na chapa', 'Com requeijão na saída', 11]],
    Doces: [
      ['Bolo de cenoura', 'Com muita cobertura de chocolate', 16, 'cake'],
      ['Brigadeiros', 'Sete unidades, de chocolate meio amargo', 24, 'brigadeiro'],
      ['Açaí na tigela', 'Banana, morango e granola', 27, 'acai'],
    ],
    Gelados: [juice, water],
  },
};
