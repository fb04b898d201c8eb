import type { Language } from '@partiu/contract';

const portuguese = {
  privacy: 'Aviso de privacidade',
  terms: 'Termos de uso',
  deleteAccount: 'Excluir conta',
  openApp: 'Abrir no Partiu',
  continueInApp: 'Continue no app',
  needsApp: 'Abra este link no celular em que o Partiu está instalado.',
  gone: 'Isso não está mais no ar',
  goneHint: 'Tem muito lugar bom esperando por você no app.',
  deletion: {
    intro: 'Você pode excluir sua conta aqui mesmo, sem o app. Não dá para desfazer.',
    effects: [
      'Seus endereços, avaliações, favoritos, pontos e códigos são apagados.',
      'Suas próximas reservas são canceladas e seu nome sai das listas.',
      'Se você administra um lugar, ele sai do ar e os clientes são avisados.',
    ],
    email: 'E-mail da conta',
    sendCode: 'Receber código',
    codeSent: 'Mandamos um código de 6 dígitos para o seu e-mail.',
    code: 'Código',
    confirm: 'Excluir minha conta de vez',
    startOver: 'Recomeçar',
    done: 'Sua conta foi excluída. Valeu por ter saído com a gente.',
    wrongCode: 'Esse código está errado ou já venceu.',
    tooMany: 'Muitas tentativas. Espere um pouco e tente de novo.',
    failed: 'Não deu certo. Confira o que você digitou e a conexão, e tente de novo.',
  },
};

export const pageWording: Record<Language, typeof portuguese> = {
  'pt-BR': portuguese,
  en: {
    privacy: 'Privacy notice',
    terms: 'Terms of use',
    deleteAccount: 'Delete account',
    openApp: 'Open in Partiu',
    continueInApp: 'Continue in the app',
    needsApp: 'Open this link on the phone that has Partiu installed.',
    gone: 'This is no longer available',
    goneHint: 'Plenty of good venues are waiting in the app.',
    deletion: {
      intro: 'You can delete your account right here, without the app. It cannot be undone.',
      effects: [
        'Your addresses, reviews, favourites, points and codes are erased.',
        'Your upcoming reservations are cancelled and your name comes off every list.',
        'If you own a venue, it is unpublished and its guests are told.',
      ],
      email: 'Account e-mail',
      sendCode: 'Send me a code',
      codeSent: 'We sent a 6-digit code to your e-mail.',
      code: 'Code',
      confirm: 'Delete my account for good',
      startOver: 'Start over',
      done: 'Your account has been deleted. Thanks for going out with us.',
      wrongCode: 'That code is wrong or has expired.',
      tooMany: 'Too many tries. Wait a little and try again.',
      failed: 'That did not work. Check what you typed and your connection, then try again.',
    },
  },
};
